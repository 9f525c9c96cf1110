import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { FxFootnote } from '@/components/portfolio/FxFootnote';
import { HoldingFields } from '@/components/portfolio/HoldingFields';
import { HoldingSummary } from '@/components/portfolio/HoldingSummary';
import { PortfolioFallback } from '@/components/portfolio/PortfolioFallback';
import { SaveFooter } from '@/components/portfolio/SaveFooter';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { listHoldingCurrencies } from '@/domain/portfolio/currencyOptions';
import { MAX_NOTE_LENGTH, type Holding } from '@/domain/portfolio/holding';
import { calculateHoldingPreview } from '@/domain/portfolio/holdingPreview';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useEditSubmission } from '@/hooks/portfolio/useEditSubmission';
import { useFxNotice } from '@/hooks/portfolio/useFxNotice';
import { useHoldingForm } from '@/hooks/portfolio/useHoldingForm';
import { usePortfolioActions } from '@/hooks/portfolio/usePortfolioActions';
import { useRoutePortfolio } from '@/hooks/portfolio/useRoutePortfolio';
import { useLocale } from '@/hooks/useLocale';

type HoldingEditorProps = { portfolio: Portfolio; original: Holding | undefined };

function HoldingEditor({ portfolio, original }: HoldingEditorProps): ReactElement {
  const { id: portfolioId, baseCurrency } = portfolio;
  const locale = useLocale();
  const fxNotice = useFxNotice();
  const scrollRef = useRef<ScrollView>(null);
  const { form, setForm, otherHoldings, hasChanges, visibleErrors, ...validation } = useHoldingForm(
    portfolio,
    original,
  );
  const submission = useEditSubmission(hasChanges);
  const { deleteHolding } = usePortfolioActions(portfolioId);
  const { fxRates } = fxNotice;
  const preview = calculateHoldingPreview(form, { otherHoldings, baseCurrency }, fxRates, locale);
  const isNoteTooLong = form.note.length > MAX_NOTE_LENGTH;

  function saveHolding(): void {
    if (original && !hasChanges) return submission.leaveScreen(router.back);
    const holding = validation.validateHolding();
    if (holding) {
      submission.submitEdit(
        { kind: 'upsertHoldings', portfolioId, holdings: [holding] },
        router.back,
      );
    } else if (isNoteTooLong) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  function leaveAndDelete(holdingId: string): void {
    submission.leaveScreen(() => {
      router.back();
      void deleteHolding(holdingId);
    });
  }

  return (
    <Screen
      kind="pushed"
      scrollRef={scrollRef}
      footer={<SaveFooter {...submission} label="Save holding" onSave={saveHolding} />}
    >
      <HoldingFields
        form={form}
        errors={visibleErrors}
        currencies={listHoldingCurrencies(fxRates)}
        onChange={setForm}
        onBlurField={validation.markFieldVisited}
      />
      <HoldingSummary preview={preview} currency={form.currency} baseCurrency={baseCurrency} />
      <TextField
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
          action={{ label: 'Go back', onPress: router.back }}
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
