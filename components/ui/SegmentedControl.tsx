import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { playSelectionHaptic } from '@/lib/haptics';

import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

export type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="bodyStrong"
                tone="secondary"
                align="center"
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </AppText>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.divider },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  selectedThumb: { backgroundColor: colors.actionFill },
  selectedLabel: { color: colors.onActionFill },
});
