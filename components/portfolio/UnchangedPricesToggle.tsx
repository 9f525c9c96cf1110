import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { sizes, spacing } from '@/constants/layout';

const LABEL = 'The other prices are still current';

export type UnchangedPricesToggleProps = {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function UnchangedPricesToggle({
  isChecked,
  onChange,
}: UnchangedPricesToggleProps): ReactElement {
  return (
    <PressableSurface
      role="checkbox"
      aria-label={LABEL}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.toggle}
    >
      <SelectionIndicator isSelected={isChecked} />
      <AppText style={styles.label}>{LABEL}</AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
  },
  label: { flex: 1 },
});
