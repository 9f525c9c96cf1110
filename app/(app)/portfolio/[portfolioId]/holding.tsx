import { Stack, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FxFootnote } from '@/components/portfolio/FxFootnote';
import { HoldingFields, type HoldingFieldsHandle } from '@/components/portfolio/HoldingFields';
import { HoldingSummary } from '@/components/portfolio/HoldingSummary';
import { PortfolioFallback } from '@/components/portfolio/PortfolioFallback';
import { SaveFooter } from '@/components/portfolio/SaveFooter';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TextField, type TextFieldHandle } from '@/components/ui/TextField';
import { listHoldingCurrencies } from '@/domain/portfolio/currencyOptions';
import { MAX_NOTE_LENGTH, type Holding } from '@/domain/portfolio/holding';
import { calculateHoldingPreview } from '@/domain/portfolio/holdingPreview';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useEditSubmission } from '@/hooks/portfolio/useEditSubmission';
import { useFxNotice } from '@/hooks/portfolio/useFxNotice';
import { useHoldingForm } from '@/hooks/portfolio/useHoldingForm';
import { usePortfolioActions } from '@/hooks/portfolio/usePortfolioActions';
import { useRoutePortfolio } from '@/hooks/portfolio/useRoutePortfolio';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/hooks/useLocale';

type HoldingEditorProps = { portfolio: Portfolio; original: Holding | undefined };

function HoldingEditor({ portfolio, original }: HoldingEditorProps): ReactElement {
  const { id: portfolioId, baseCurrency } = portfolio;
  const locale = useLocale();
  const fxNotice = useFxNotice();
  const fieldsRef = useRef<HoldingFieldsHandle>(null);
  const noteRef = useRef<TextFieldHandle>(null);
  const { form, setForm, otherHoldings, hasChanges, visibleErrors, ...validation } = useHoldingForm(
    portfolio,
    original,
  );
  const goBack = useGoBack();
  const submission = useEditSubmission(hasChanges);
  const { deleteHolding } = usePortfolioActions(portfolioId);
  const { fxRates } = fxNotice;
  const preview = calculateHoldingPreview(form, { otherHoldings, baseCurrency }, fxRates, locale);

  function saveHolding(): void {
    if (original && !hasChanges) return submission.leaveScreen(goBack);
    const result = validation.validateHolding();
    if (result.status === 'valid') {
      submission.submitEdit(
        { kind: 'upsertHoldings', portfolioId, holdings: [result.holding] },
        goBack,
      );
    } else if (result.errors.note) {
      noteRef.current?.focus();
    } else {
      fieldsRef.current?.focusInvalidField(result.errors);
    }
  }

  function leaveAndDelete(holdingId: string): void {
    submission.leaveScreen(() => {
      goBack();
      void deleteHolding(holdingId);
    });
  }

  return (
    <Screen
      kind="pushed"
      footer={<SaveFooter {...submission} label="Save holding" onSave={saveHolding} />}
    >
      <HoldingFields
        ref={fieldsRef}
        form={form}
        errors={visibleErrors}
        currencies={listHoldingCurrencies(fxRates)}
        onChange={setForm}
        onBlurField={validation.markFieldVisited}
      />
      <HoldingSummary preview={preview} currency={form.currency} baseCurrency={baseCurrency} />
      <TextField
        ref={noteRef}
        label="Note (optional)"
        placeholder="Only you can see this"
        multiline
        value={form.note}
        error={visibleErrors.note}
        characterLimit={form.note ? MAX_NOTE_LENGTH : undefined}
        onChangeText={(note) => setForm({ ...form, note })}
      />
      {original && (
        <Button
          variant="danger"
          icon="trash-2"
          label="Delete holding"
          onPress={() => leaveAndDelete(original.id)}
        />
      )}
      <FxFootnote {...fxNotice} portfolios={[{ baseCurrency, holdings: [form] }]} />
      <ConfirmDialog {...submission.discardDialogProps} />
    </Screen>
  );
}

export default function HoldingScreen(): ReactElement {
  const { holdingId } = useLocalSearchParams<{ holdingId?: string }>();
  const { portfolio, fallbackProps } = useRoutePortfolio();
  const goBack = useGoBack();
  const original = portfolio?.holdings.find(({ id }) => id === holdingId);

  function renderContent(): ReactElement {
    if (!portfolio) return <PortfolioFallback {...fallbackProps} />;
    if (original || !holdingId) return <HoldingEditor portfolio={portfolio} original={original} />;
    return (
      <Screen kind="pushed">
        <EmptyState
          icon="search"
          title="Holding not found"
          message="It may have been deleted on another device."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: holdingId ? 'Edit holding' : 'Add holding' }} />
      {renderContent()}
    </>
  );
}
