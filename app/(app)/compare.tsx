import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ComparisonTable } from '@/components/compare/ComparisonTable';
import type { ComparisonCell } from '@/components/compare/HoldingRow';
import { ReasoningSheet } from '@/components/compare/ReasoningSheet';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { DisclaimerBanner } from '@/components/ui/DisclaimerBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/domain/result/comparison';
import { useComparison } from '@/hooks/saved/useComparison';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function CompareScreen(): ReactElement {
  const { runIds = '' } = useLocalSearchParams<{ runIds?: string }>();
  const comparison = useComparison(String(runIds));
  const isOnline = useIsOnline();
  const [openCell, setOpenCell] = useState<ComparisonCell | null>(null);

  function renderContent(): ReactElement {
    if (comparison.status === 'loading') return <SkeletonList label="Loading the results" />;
    if (comparison.status === 'ready') {
      return (
        <ComparisonTable
          comparison={comparison.value}
          onOpenCell={setOpenCell}
          onOpenResult={(runId) => router.navigate(`/result/${runId}`)}
        />
      );
    }
    if (comparison.errorCode === 'invalid_input' || comparison.errorCode === 'not_found') {
      return (
        <EmptyState
          icon="columns"
          title="Nothing to compare"
          message={`Choose ${MIN_COMPARED_COUNT} to ${MAX_COMPARED_COUNT} of your saved results.`}
          action={{ label: 'Go to Saved', onPress: () => router.dismissTo('/saved') }}
        />
      );
    }
    return (
      <LoadFailure
        subject="these results"
        errorCode={comparison.errorCode}
        isOnline={isOnline}
        onRetry={comparison.retry}
      />
    );
  }

  return (
    <Screen
      kind="pushed"
      isScrollable={comparison.status !== 'ready'}
      header={<DisclaimerBanner />}
    >
      <Stack.Screen options={{ title: 'Compare' }} />
      {renderContent()}
      <ReasoningSheet cell={openCell} onClose={() => setOpenCell(null)} />
    </Screen>
  );
}
