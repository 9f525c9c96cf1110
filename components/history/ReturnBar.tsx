import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabelledBar } from '@/components/result/LabelledBar';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PercentText } from '@/components/ui/PercentText';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { colors, type Tone } from '@/constants/colors';
import { iconSizes, spacing } from '@/constants/layout';
import { NO_TOTAL_LABEL, type ReturnRow } from '@/domain/history/historyText';
import { formatPercent } from '@/domain/percent';
import { useLocale } from '@/hooks/useLocale';

export type ReturnBarProps = {
  row: ReturnRow;
  tone: Tone;
  /** Receives `row.key`. */
  onOpen?: (key: string) => void;
};

export function ReturnBar({ row, tone, onOpen }: ReturnBarProps): ReactElement {
  const locale = useLocale();
  const { key, title, details, pct, bar } = row;
  const valueText = pct === null ? NO_TOTAL_LABEL : formatPercent(pct, locale);
  const label = [title, valueText, ...details].join(', ');
  const value = (
    <View style={styles.value}>
      {pct === null ? (
        <AppText tone="secondary">{NO_TOTAL_LABEL}</AppText>
      ) : (
        <PercentText pct={pct} variant="bodyStrong" />
      )}
      {onOpen && <Icon name="chevron-right" size={iconSizes.sm} color={colors.textSecondary} />}
    </View>
  );
  const content = (
    <LabelledBar title={title} value={value} bar={bar} tone={tone} details={details} />
  );

  return onOpen ? (
    <PressableSurface aria-label={label} onPress={() => onOpen(key)} style={styles.row}>
      {content}
    </PressableSurface>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
