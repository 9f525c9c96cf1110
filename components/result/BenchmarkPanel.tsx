import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PercentText } from '@/components/ui/PercentText';
import { getTint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { NO_FIGURE_LABEL, type BenchmarkHistory } from '@/domain/history/historyText';
import { ReasoningSection } from './ReasoningSection';

export type BenchmarkPanelProps = { history: BenchmarkHistory };

/** Measured figures, on a background that sets them apart from the model's words. */
export function BenchmarkPanel({ history }: BenchmarkPanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <ReasoningSection title="Measured history, not AI" icon="clock" tone="info">
        <AppText variant="caption" tone="secondary">
          {history.summary}
        </AppText>
        {history.changes.map(({ episodeId, label, pct }) => (
          <View key={episodeId} accessible style={styles.row}>
            <AppText style={styles.label}>{label}</AppText>
            {pct === null ? (
              <AppText tone="secondary">{NO_FIGURE_LABEL}</AppText>
            ) : (
              <PercentText pct={pct} variant="bodyStrong" />
            )}
          </View>
        ))}
        {!!history.oppositeNote && <AppText tone="warning">{history.oppositeNote}</AppText>}
      </ReasoningSection>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: getTint('info', 0.3),
    backgroundColor: getTint('info', 0.08),
  },
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xxs },
  label: { flex: 1 },
});
