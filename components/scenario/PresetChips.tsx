import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/layout';
import { presetKeySchema, PRESETS, type PresetKey } from '@/domain/scenario/scenario';
import { getScenarioIcon } from './presetIcons';

/** In a narrower window, the icons would add a row and push the scenario out of view. */
const MIN_WIDTH_WITH_ICONS = 375;

export type PresetChipsProps = {
  selectedKey: PresetKey | null;
  onSelect: (presetKey: PresetKey) => void;
};

export function PresetChips({ selectedKey, onSelect }: PresetChipsProps): ReactElement {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        What if…
      </AppText>
      <View role="radiogroup" aria-label="Presets" style={styles.chips}>
        {presetKeySchema.options.map((presetKey) => (
          <Chip
            key={presetKey}
            label={PRESETS[presetKey].label}
            icon={hasIcons ? getScenarioIcon(presetKey) : undefined}
            isSelected={presetKey === selectedKey}
            onPress={() => onSelect(presetKey)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
