import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { FxFootnote, type FxFootnoteProps } from '@/components/portfolio/FxFootnote';
import { FxNotice, type FxNoticeProps } from '@/components/portfolio/FxNotice';
import { SaveFooter } from '@/components/portfolio/SaveFooter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { screenStyles } from '@/components/ui/screenStyles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { LIST_WINDOW_SIZE, spacing } from '@/constants/layout';
import { listHoldingCurrencies } from '@/domain/portfolio/currencyOptions';
import type { ParsedImport } from '@/domain/import/parseImport';
import type { PreviewRow } from '@/domain/import/preview';
import { MAX_HOLDING_COUNT, type Portfolio } from '@/domain/portfolio/portfolio';
import { formatCount } from '@/domain/textFormat';
import { PreviewListRow } from './PreviewListRow';
import { PreviewSummary } from './PreviewSummary';
import { QuestionCard } from './QuestionCard';
import { RowEditor } from './RowEditor';
import { SkippedRowList } from './SkippedRowList';
import { useImportPreview } from './useImportPreview';

export type PreviewStepProps = {
  sourceName: string;
  parsedImport: ParsedImport;
  portfolio: Portfolio;
  fxNotice: Omit<FxNoticeProps & FxFootnoteProps, 'portfolios'>;
  isSaving: boolean;
  saveError: Error | null;
  onChangeColumns: () => void;
  onConfirm: (rows: PreviewRow[]) => void;
};

export function PreviewStep({
  sourceName,
  parsedImport,
  portfolio,
  fxNotice,
  isSaving,
  saveError,
  onChangeColumns,
  onConfirm,
}: PreviewStepProps): ReactElement {
  const { baseCurrency } = portfolio;
  const { fxRates } = fxNotice;
  const preview = useImportPreview({ parsedImport, portfolio, fxRates });
  const { rows, selection } = preview;
  const [editedRow, setEditedRow] = useState<PreviewRow | null>(null);
  const currencies = listHoldingCurrencies(fxRates);
  const exposures = [{ baseCurrency, holdings: selection.rows.map(({ draft }) => draft) }];

  function renderFooter(): ReactElement {
    if (rows.length === 0) return <Button label="Change columns" onPress={onChangeColumns} />;
    if (selection.excessCount > 0) {
      const message = `That’s more than ${MAX_HOLDING_COUNT}. Untick ${formatCount(selection.excessCount, 'new holding')} to import.`;
      return <Banner isPinned tone="error" message={message} />;
    }
    const label = `Import ${formatCount(selection.rows.length, 'holding')}`;
    const confirmImport = (): void => onConfirm(selection.rows);
    if (selection.rows.length === 0) {
      return <Button label="Import" isDisabled onPress={confirmImport} />;
    }
    return (
      <SaveFooter label={label} isSaving={isSaving} error={saveError} onSave={confirmImport} />
    );
  }

  return (
    <Screen kind="pushed" isScrollable={false} footer={renderFooter()}>
      <FlatList
        data={rows}
        keyExtractor={({ line }) => String(line)}
        keyboardShouldPersistTaps="handled"
        windowSize={LIST_WINDOW_SIZE}
        indicatorStyle="white"
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          <View style={styles.section}>
            <PreviewSummary
              sourceName={sourceName}
              parsedImport={parsedImport}
              rows={rows}
              selection={selection}
              baseCurrency={baseCurrency}
            />
            <FxNotice {...fxNotice} portfolios={exposures} />
            {preview.questions.map((question) => (
              <QuestionCard
                key={question.key}
                question={question}
                currencies={currencies}
                onAnswer={(answer) => preview.answerQuestion(question.key, answer)}
              />
            ))}
            {rows.length > 0 && (
              <SectionHeader
                title="Holdings"
                action={
                  // Reading the file again would discard the corrections.
                  !preview.hasCorrections && (
                    <Button
                      variant="text"
                      size="compact"
                      label="Change columns"
                      onPress={onChangeColumns}
                    />
                  )
                }
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <PreviewListRow
            row={item}
            baseCurrency={baseCurrency}
            isSelected={preview.isRowSelected(item)}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onSelect={preview.selectRow}
            onEdit={setEditedRow}
          />
        )}
        ListFooterComponent={
          <View style={[styles.section, styles.listFooter]}>
            <SkippedRowList skippedRows={parsedImport.skippedRows} />
            <FxFootnote {...fxNotice} portfolios={exposures} />
          </View>
        }
      />
      <RowEditor
        row={editedRow}
        currencies={currencies}
        onSave={preview.correctRow}
        onClose={() => setEditedRow(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
  listFooter: { paddingTop: spacing.lg },
});
