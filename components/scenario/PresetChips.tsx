import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/layout';
import { presetKeySchema, PRESETS, type PresetKey } from '@/domain/scenario/scenario';
import { getScenarioIcon } from './presetIcons';

export type PresetChipsProps = {
  selectedKey: PresetKey | null;
  onSelect: (presetKey: PresetKey) => void;
};

export function PresetChips({ selectedKey, onSelect }: PresetChipsProps): ReactElement {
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
            icon={getScenarioIcon(presetKey)}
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
