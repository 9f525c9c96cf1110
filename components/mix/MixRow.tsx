import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { IconButton } from '@/components/ui/IconButton';
import { PercentText } from '@/components/ui/PercentText';
import { spacing } from '@/constants/layout';
import { getSteppedWeight, isWeightChanged, type MixHolding } from '@/domain/result/mix';
import { formatWeight } from '@/domain/percent';
import { useLocale } from '@/hooks/useLocale';
import { playSelectionHaptic } from '@/lib/haptics';
import { WeightSlider } from './WeightSlider';

export type MixRowProps = {
  holding: MixHolding;
  isFirst: boolean;
  isLast: boolean;
  canRaise: boolean;
  onChangeWeight: (holdingKey: string, targetPct: string) => void;
};

export const MixRow = memo(function MixRow({
  holding,
  isFirst,
  isLast,
  canRaise,
  onChangeWeight,
}: MixRowProps): ReactElement {
  const locale = useLocale();
  const { key, label, weightPct, originalWeightPct } = holding;
  const isChanged = isWeightChanged(holding);
  const weightText = formatWeight(weightPct, locale);

  function stepWeight(step: 1 | -1): void {
    playSelectionHaptic();
    onChangeWeight(key, getSteppedWeight(weightPct, step));
  }

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <View accessible style={styles.heading}>
        <View style={styles.name}>
          <AppText variant="rowTitle">{label}</AppText>
          <AppText variant="caption" tone="secondary">
            Projected <PercentText pct={holding.pctChange} variant="caption" />
          </AppText>
        </View>
        <View style={styles.weight}>
          <AppText variant="rowTitle" tone={isChanged ? 'action' : 'primary'}>
            {weightText}
          </AppText>
          {isChanged && (
            <AppText variant="caption" tone="secondary">
              was {formatWeight(originalWeightPct, locale)}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus-circle"
          label={`Lower ${label}`}
          tone="action"
          isDisabled={Number(weightPct) === 0}
          onPress={() => stepWeight(-1)}
        />
        <WeightSlider
          label={`${label} weight`}
          valueText={weightText}
          weightPct={Number(weightPct)}
          originalWeightPct={Number(originalWeightPct)}
          onSlide={(targetPct) => onChangeWeight(key, String(targetPct))}
          onStep={stepWeight}
        />
        <IconButton
          icon="plus-circle"
          label={`Raise ${label}`}
          tone="action"
          isDisabled={!canRaise}
          onPress={() => stepWeight(1)}
        />
      </View>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
  weight: { alignItems: 'flex-end' },
  controls: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
});
