import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import type { TrackedRun } from '@/domain/scenario/trackedRun';
import { ProgressRing } from './ProgressRing';
import { RunSteps } from './RunSteps';

const MAX_RING_DIAMETER = 184;
const RING_TO_WINDOW_RATIO = 0.2;

export type RunProgressProps = { run: TrackedRun; onCancel: () => void };

export function RunProgress({ run, onCancel }: RunProgressProps): ReactElement {
  const { height } = useWindowDimensions();
  const footer = (
    <>
      <Button
        variant="secondary"
        label={run.isCancelRequested ? 'Cancelling…' : 'Cancel'}
        isLoading={run.isCancelRequested}
        onPress={onCancel}
      />
      <AppText variant="caption" tone="secondary" align="center">
        A cancelled run does not use an analysis.
      </AppText>
    </>
  );

  return (
    <Screen kind="pushed" footer={footer} contentStyle={styles.content}>
      <ProgressRing
        projectedCount={run.projectedCount}
        holdingCount={run.holdingCount}
        diameter={Math.min(MAX_RING_DIAMETER, Math.round(height * RING_TO_WINDOW_RATIO))}
      />
      <View style={styles.summary}>
        <AppText role="heading" variant="heading" align="center">
          {`Testing ${run.portfolioName}`}
        </AppText>
        <AppText tone="secondary" align="center" numberOfLines={3}>
          {run.prompt}
        </AppText>
      </View>
      <RunSteps run={run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', paddingTop: 0, paddingBottom: spacing.lg },
  summary: { gap: spacing.sm },
});
