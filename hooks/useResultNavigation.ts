import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useMemo } from 'react';

interface ResultNavigation {
  onOpenUrl(url: string): void;
  onOpenHistory(): void;
  onOpenEpisode(episodeId: string): void;
  onOpenMix(): void;
}

/** Returns stable callbacks for the screens beneath a result. `navigate` ignores a double tap. */
export function useResultNavigation(runId: string): ResultNavigation {
  return useMemo(
    () => ({
      onOpenUrl: (url) => void openURL(url),
      onOpenHistory: () => router.navigate(`/result/${runId}/history`),
      onOpenEpisode: (episodeId) =>
        router.navigate(`/result/${runId}/episode?episodeId=${episodeId}`),
      onOpenMix: () => router.navigate(`/result/${runId}/mix`),
    }),
    [runId],
  );
}
