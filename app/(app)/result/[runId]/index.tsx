import { router, Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ResultContent } from '@/components/result/ResultContent';
import { ResultFallback } from '@/components/result/ResultFallback';
import { ResultHeaderActions } from '@/components/result/ResultHeaderActions';
import { ResultHeaderTitle } from '@/components/result/ResultHeaderTitle';
import { ResultActionFooter } from '@/components/saved/ResultActionFooter';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { DisclaimerBanner } from '@/components/ui/DisclaimerBanner';
import { Screen } from '@/components/ui/Screen';
import type { ScenarioResult } from '@/domain/result/result';
import type { ResultView } from '@/domain/result/resultView';
import { getComposerHref } from '@/hooks/scenario/runHrefs';
import { useResultActions } from '@/hooks/useResultActions';
import { useResultNavigation } from '@/hooks/useResultNavigation';
import { useRouteResult } from '@/hooks/useRouteResult';

type LoadedResultProps = { result: ScenarioResult; view: ResultView };

function LoadedResult({ result, view }: LoadedResultProps): ReactElement {
  const navigation = useResultNavigation(result.runId);
  const { savedName, menuActions, footerProps } = useResultActions(result);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const title = savedName ?? result.assumptions.title;
  const runAgainAction: SheetAction = {
    label: 'Run again',
    icon: 'refresh-cw',
    description: 'The same scenario, with today’s holdings',
    onPress: () =>
      router.navigate(
        getComposerHref({ portfolioId: result.portfolioSnapshot.id, prompt: result.prompt }),
      ),
  };

  return (
    <Screen
      kind="pushed"
      isScrollable={false}
      header={<DisclaimerBanner />}
      footer={<ResultActionFooter {...footerProps} />}
    >
      <Stack.Screen
        options={{
          title,
          headerTitle: () => <ResultHeaderTitle title={title} />,
          headerRight: () => (
            <ResultHeaderActions
              onOpenMix={navigation.onOpenMix}
              onOpenMenu={() => setIsMenuVisible(true)}
            />
          ),
        }}
      />
      <ResultContent view={view} caption={result.portfolioSnapshot.name} {...navigation} />
      <ActionSheet
        isVisible={isMenuVisible}
        title={title}
        actions={[runAgainAction, ...menuActions]}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}

export default function ResultScreen(): ReactElement {
  const route = useRouteResult();
  if (!route.isReady) return <ResultFallback {...route.fallbackProps} />;
  return <LoadedResult key={route.result.runId} result={route.result} view={route.view} />;
}
