import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EpisodeBreakdown } from '@/components/history/EpisodeBreakdown';
import { ResultFallback } from '@/components/result/ResultFallback';
import { DisclaimerBanner } from '@/components/ui/DisclaimerBanner';
import { Screen } from '@/components/ui/Screen';
import { findEpisode } from '@/domain/history/episodes';
import { useRouteResult } from '@/hooks/useRouteResult';

export default function EpisodeScreen(): ReactElement {
  const { episodeId = '' } = useLocalSearchParams<{ episodeId?: string }>();
  const route = useRouteResult();
  if (!route.isReady) return <ResultFallback {...route.fallbackProps} />;

  const episode = findEpisode(episodeId);
  if (!episode) return <Redirect href={`/result/${route.result.runId}/history`} />;
  return (
    <Screen kind="pushed" isScrollable={false} header={<DisclaimerBanner />}>
      <EpisodeBreakdown view={route.view} episode={episode} />
    </Screen>
  );
}
