import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ColumnsStep } from '@/components/import/ColumnsStep';
import { DecimalMarkStep } from '@/components/import/DecimalMarkStep';
import { PreviewStep } from '@/components/import/PreviewStep';
import { SourceStep } from '@/components/import/SourceStep';
import { PortfolioFallback } from '@/components/portfolio/PortfolioFallback';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { createHolding, type PreviewRow } from '@/domain/import/preview';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { formatCount } from '@/domain/textFormat';
import { useImportSource } from '@/hooks/import/useImportSource';
import { useEditSubmission } from '@/hooks/portfolio/useEditSubmission';
import { useFxNotice } from '@/hooks/portfolio/useFxNotice';
import { useRoutePortfolio } from '@/hooks/portfolio/useRoutePortfolio';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useUserStores } from '@/hooks/useUserStores';
import { showToast } from '@/lib/toast';

function ImportFlow({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { createId } = useServices();
  const { getServerTime } = useUserStores().sync.getState();
  const fxNotice = useFxNotice();
  const { result, ...source } = useImportSource();
  const [pastedText, setPastedText] = useState('');
  const [isRestartVisible, setIsRestartVisible] = useState(false);
  // The preview must keep showing the old values while the screen slides away after the save.
  const [confirmedPortfolio, setConfirmedPortfolio] = useState<Portfolio | null>(null);
  const isSourceRead = result !== null && result.status !== 'failed';
  const goBack = useGoBack();
  const submission = useEditSubmission(isSourceRead || pastedText.trim() !== '');

  function importRows(rows: PreviewRow[]): void {
    const holdings = rows.map((row) => createHolding(row, createId, getServerTime()));
    setConfirmedPortfolio(portfolio);
    submission.submitEdit({ kind: 'upsertHoldings', portfolioId: portfolio.id, holdings }, () => {
      goBack();
      showToast({ tone: 'success', message: `Imported ${formatCount(rows.length, 'holding')}` });
    });
  }

  function changeText(text: string): void {
    setPastedText(text);
    source.clearResult();
  }

  function renderStep(): ReactElement {
    switch (result?.status) {
      case 'needs_columns':
        return <ColumnsStep table={result.table} onSubmit={source.applyColumns} />;
      case 'needs_decimal_mark':
        return (
          <DecimalMarkStep
            ambiguousNumber={result.ambiguousNumber}
            onSelect={source.applyDecimalMark}
          />
        );
      case 'parsed':
        return (
          <PreviewStep
            sourceName={source.sourceName}
            parsedImport={result}
            portfolio={(submission.isSaving && confirmedPortfolio) || portfolio}
            fxNotice={fxNotice}
            isSaving={submission.isSaving}
            saveError={submission.error}
            onChangeColumns={() => source.changeColumns(result.table)}
            onConfirm={importRows}
          />
        );
      default:
        return (
          <SourceStep
            pastedText={pastedText}
            errorMessage={result?.message ?? null}
            isReadingFile={source.isReadingFile}
            onChangeText={changeText}
            onChooseFile={source.chooseFile}
            onPreviewText={() => source.readPastedText(pastedText)}
          />
        );
    }
  }

  function renderRestartButton(): ReactElement {
    return (
      <IconButton icon="rotate-ccw" label="Start again" onPress={() => setIsRestartVisible(true)} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: isSourceRead ? renderRestartButton : undefined }} />
      {renderStep()}
      <ConfirmDialog {...submission.discardDialogProps} />
      <ConfirmDialog
        isVisible={isRestartVisible}
        title="Start again?"
        message="Nothing has been imported yet. Any changes to this preview will be lost."
        confirmLabel="Start again"
        onConfirm={source.clearResult}
        onClose={() => setIsRestartVisible(false)}
      />
    </>
  );
}

export default function ImportScreen(): ReactElement {
  const { portfolio, fallbackProps } = useRoutePortfolio();
  return (
    <>
      <Stack.Screen options={{ title: 'Import holdings' }} />
      {portfolio ? <ImportFlow portfolio={portfolio} /> : <PortfolioFallback {...fallbackProps} />}
    </>
  );
}
