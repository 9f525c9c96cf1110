import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EpisodeList } from '@/components/history/EpisodeList';
import { ResultFallback } from '@/components/result/ResultFallback';
import { DisclaimerBanner } from '@/components/ui/DisclaimerBanner';
import { Screen } from '@/components/ui/Screen';
import { useResultNavigation } from '@/hooks/useResultNavigation';
import { useRouteResult } from '@/hooks/useRouteResult';

export default function HistoryScreen(): ReactElement {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const { onOpenEpisode } = useResultNavigation(runId);
  const route = useRouteResult();
  if (!route.isReady) return <ResultFallback {...route.fallbackProps} />;

  return (
    <Screen kind="pushed" isScrollable={false} header={<DisclaimerBanner />}>
      <EpisodeList view={route.view} onOpenEpisode={onOpenEpisode} />
    </Screen>
  );
}
