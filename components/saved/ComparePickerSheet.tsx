import type { ReactElement } from 'react';
import { MAX_COMPARED_COUNT } from '@/domain/result/comparison';
import type { ResultSummary } from '@/domain/result/savedResult';
import { BottomSheet } from '../ui/BottomSheet';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonList } from '../ui/SkeletonList';
import { useCloseThenRun } from '../ui/useCloseThenRun';
import { CompareButton } from './CompareButton';
import { ResultSummaryList } from './ResultSummaryList';
import { useRunSelection } from './useRunSelection';

const MAX_OTHER_COUNT = MAX_COMPARED_COUNT - 1;

export interface ComparePickerSheetProps {
  isVisible: boolean;
  /** The results that the open result can be compared with. */
  candidates: readonly ResultSummary[];
  isLoading: boolean;
  onCompare(otherRunIds: string[]): void;
  onClose(): void;
}

export function ComparePickerSheet({
  isVisible,
  candidates,
  isLoading,
  onCompare,
  onClose,
}: ComparePickerSheetProps): ReactElement {
  const selection = useRunSelection(candidates, MAX_OTHER_COUNT);
  const { closeThenRun, runDeferredAction } = useCloseThenRun(onClose);
  const hasCandidates = candidates.length > 0;

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Compare with"
      subtitle={hasCandidates ? `Choose up to ${MAX_OTHER_COUNT} other results` : undefined}
      isScrollable={false}
      onClose={onClose}
      onClosed={runDeferredAction}
      footer={
        hasCandidates && (
          <CompareButton
            resultCount={selection.runIds.length + 1}
            onPress={() => closeThenRun(() => onCompare(selection.runIds))}
          />
        )
      }
    >
      <ResultSummaryList
        summaries={candidates}
        selection={selection}
        onPress={selection.toggle}
        ListEmptyComponent={
          isLoading ? (
            <SkeletonList label="Loading your results" rowCount={2} />
          ) : (
            <EmptyState
              icon="columns"
              title="Nothing to compare yet"
              message="Run or save another scenario, then see the two side by side."
            />
          )
        }
      />
    </BottomSheet>
  );
}
