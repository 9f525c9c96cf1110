import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { PressableSurface, type PressableSurfaceProps } from '@/components/ui/PressableSurface';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { PresetKey } from '@/domain/scenario/scenario';
import { getScenarioIcon } from './presetIcons';

/** With larger text, a long word needs the width of the decorative tile. */
const MAX_TILE_FONT_SCALE = 1.5;

export type ScenarioSummaryProps = Omit<PressableSurfaceProps, 'children'> & {
  presetKey: PresetKey | null;
  tone?: Tone;
  title: string;
  /** The overall change or a status. It wraps beneath the title at large text sizes. */
  outcome: ReactNode;
  subtitle: string;
  leading?: ReactNode;
};

/** The pressable part of a row in Scenarios, Saved and Shared links. */
export function ScenarioSummary({
  presetKey,
  tone = 'ai',
  title,
  outcome,
  subtitle,
  leading,
  style,
  ...pressableProps
}: ScenarioSummaryProps): ReactElement {
  const { fontScale } = useWindowLayout();
  return (
    <PressableSurface style={[styles.summary, style]} {...pressableProps}>
      {leading}
      {fontScale <= MAX_TILE_FONT_SCALE && (
        <IconTile icon={getScenarioIcon(presetKey)} tone={tone} />
      )}
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {outcome}
        </View>
        <AppText variant="caption" tone="secondary">
          {subtitle}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
