import { router, Stack } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { FxFootnote } from '@/components/portfolio/FxFootnote';
import { FxNotice } from '@/components/portfolio/FxNotice';
import { PortfolioFallback } from '@/components/portfolio/PortfolioFallback';
import { PriceAgeNotice } from '@/components/portfolio/PriceAgeNotice';
import { ComposerButtons } from '@/components/scenario/ComposerButtons';
import { ComposerNotices } from '@/components/scenario/ComposerNotices';
import { ComposerStatus } from '@/components/scenario/ComposerStatus';
import { PortfolioChooser } from '@/components/scenario/PortfolioChooser';
import { PresetChips } from '@/components/scenario/PresetChips';
import { PromptField } from '@/components/scenario/PromptField';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { TextFieldHandle } from '@/components/ui/TextField';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { describeRunBlocker } from '@/domain/scenario/runBlocker';
import { isListedInHistory } from '@/domain/scenario/trackedRun';
import { useFxNotice } from '@/hooks/portfolio/useFxNotice';
import { useRoutePortfolio } from '@/hooks/portfolio/useRoutePortfolio';
import { useSyncNotices } from '@/hooks/portfolio/useSyncNotices';
import { getRunHref } from '@/hooks/scenario/runHrefs';
import { useScenarioForm, type ScenarioForm } from '@/hooks/scenario/useScenarioForm';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useUserStores } from '@/hooks/useUserStores';
import { hideToast } from '@/lib/toast';

type ComposerProps = { form: ScenarioForm; portfolio: Portfolio };

function Composer({ form, portfolio }: ComposerProps): ReactElement {
  const runStore = useUserStores().runs;
  const trackedRuns = useStore(runStore, ({ runs }) => runs);
  const account = useAccount();
  const fxNotice = useFxNotice();
  const { isOnline, rejectedEdits, onDismissRejectedEdit } = useSyncNotices();
  const promptRef = useRef<TextFieldHandle>(null);
  const isPromptInHistory = trackedRuns.some(
    (run) => isListedInHistory(run) && run.prompt === form.prompt.trim(),
  );
  const discardGuard = useDiscardGuard(form.hasChanges && !isPromptInHistory);

  const analyse = useOnlineAction((): void => {
    const prompt = form.validatePrompt();
    if (prompt === null) return promptRef.current?.focus();
    Keyboard.dismiss();
    hideToast();
    const runId = runStore.getState().startRun({
      portfolioId: portfolio.id,
      portfolioName: portfolio.name,
      holdingCount: portfolio.holdings.length,
      prompt,
      presetKey: form.presetKey,
    });
    router.navigate(`/scenario/running?runId=${runId}&origin=composer`);
  });

  const blocker = describeRunBlocker(portfolio, fxNotice.fxRates, fxNotice.status === 'loading');

  return (
    <Screen
      kind="pushed"
      footerNote={<ComposerStatus blocker={blocker} quota={account?.quota} now={fxNotice.now} />}
      footer={
        <ComposerButtons
          account={account}
          isBlocked={blocker !== null}
          isOnline={isOnline}
          onAnalyse={analyse}
          onUpgrade={() => router.navigate('/paywall?reason=quota_exceeded')}
        />
      }
    >
      <PortfolioChooser
        portfolios={form.portfolios}
        portfolio={portfolio}
        fxRates={fxNotice.fxRates}
        onSelect={form.selectPortfolio}
      />
      <ComposerNotices
        portfolio={portfolio}
        isPortfolioSubstituted={form.isPortfolioSubstituted}
        rejectedEdits={rejectedEdits}
        unfinishedRun={trackedRuns.find(({ status }) => status === 'running')}
        onAddHolding={() => router.navigate(`/portfolio/${portfolio.id}/holding`)}
        onDismissRejectedEdit={onDismissRejectedEdit}
        onOpenRun={(run) => router.navigate(getRunHref(run))}
      />
      <FxNotice {...fxNotice} portfolios={[portfolio]} />
      <PresetChips selectedKey={form.presetKey} onSelect={form.selectPreset} />
      <PromptField
        ref={promptRef}
        prompt={form.prompt}
        error={form.promptError}
        onChange={form.setPrompt}
      />
      <View>
        <PriceAgeNotice
          holdings={portfolio.holdings}
          now={fxNotice.now}
          onUpdatePrices={() => router.navigate(`/portfolio/${portfolio.id}/prices`)}
        />
        <FxFootnote {...fxNotice} portfolios={[portfolio]} />
      </View>
      <ConfirmDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}

export default function ComposerScreen(): ReactElement {
  const form = useScenarioForm();
  const { fallbackProps } = useRoutePortfolio();

  function renderContent(): ReactElement {
    if (form.portfolio) return <Composer form={form} portfolio={form.portfolio} />;
    if (fallbackProps.loadStatus !== 'ready') return <PortfolioFallback {...fallbackProps} />;
    return (
      <Screen kind="pushed">
        <EmptyState
          icon="pie-chart"
          title="Start with a portfolio"
          message="A scenario runs on your holdings, so add those first."
          action={{
            label: 'Create a portfolio',
            icon: 'plus',
            onPress: () => router.replace('/portfolio/new'),
          }}
        />
      </Screen>
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: 'New scenario' }} />
      {renderContent()}
    </>
  );
}
