import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GroupedList } from '@/components/ui/GroupedList';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { TrackedRun } from '@/domain/scenario/trackedRun';
import { Spinner } from './Spinner';

const STEPS = [
  { label: 'Reading your scenario', doneLabel: 'Read your scenario' },
  { label: 'Projecting each holding', doneLabel: 'Projected each holding' },
  { label: 'Adding it up', doneLabel: 'Added it up' },
];

export type RunStepsProps = { run: TrackedRun };

function countCompletedSteps({ status, title, projectedCount, holdingCount }: TrackedRun): number {
  if (status === 'succeeded') return STEPS.length;
  if (title === null) return 0;
  return projectedCount < holdingCount ? 1 : 2;
}

export function RunSteps({ run }: RunStepsProps): ReactElement {
  const completedCount = countCompletedSteps(run);
  return (
    <GroupedList>
      {STEPS.map(({ label, doneLabel }, index) => {
        const isDone = index < completedCount;
        const isWaiting = index > completedCount;
        const isCurrent = index === completedCount;
        return (
          <View key={label} accessible aria-busy={isCurrent} style={styles.step}>
            {isDone && <Icon name="check-circle" color={colors.gain} />}
            {isCurrent && (
              <Spinner>
                <Icon name="loader" color={colors.aiText} />
              </Spinner>
            )}
            {isWaiting && <Icon name="circle" color={colors.inputBorder} />}
            <AppText
              variant="bodyLarge"
              tone={isWaiting ? 'secondary' : 'primary'}
              style={styles.label}
            >
              {isDone ? doneLabel : label}
            </AppText>
          </View>
        );
      })}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});
