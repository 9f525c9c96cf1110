import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { colors } from '@/constants/colors';
import { iconSizes, radii, spacing } from '@/constants/layout';
import { modesSchema, type Modes } from './modes';
import { applyModes, modeStore } from './modeStore';

const SERVICE_LABELS: Record<keyof Modes, string> = {
  network: 'Network',
  model: 'Dev model',
  fx: 'Exchange rates (restarts the app)',
  billing: 'Billing',
};

/** A tab at the screen's edge that opens the switches of the stand-ins. */
export function DevControls(): ReactElement {
  const modes = useStore(modeStore);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <SafeAreaProvider style={styles.overlay}>
      <PressableSurface
        aria-label="Dev controls"
        hitSlop={spacing.sm}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="tool" size={iconSizes.xs} color={colors.warning} />
      </PressableSurface>
      <BottomSheet isVisible={isOpen} title="Dev controls" onClose={() => setIsOpen(false)}>
        {modesSchema.keyof().options.map((service) => (
          <View key={service} style={styles.group}>
            <AppText tone="secondary">{SERVICE_LABELS[service]}</AppText>
            <View role="radiogroup" aria-label={SERVICE_LABELS[service]} style={styles.options}>
              {modesSchema.shape[service].options.map((mode) => (
                <Chip
                  key={mode}
                  label={mode}
                  isSelected={modes[service] === mode}
                  onPress={() => void applyModes({ ...modes, [service]: mode })}
                />
              ))}
            </View>
          </View>
        ))}
      </BottomSheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // As narrow as the screen gutter, so that it covers no content.
  overlay: { position: 'absolute', top: '45%', right: 0, width: spacing.lg, height: 44 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.raised,
  },
  group: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
