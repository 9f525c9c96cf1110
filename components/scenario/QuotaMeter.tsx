import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/layout';
import type { Quota } from '@/domain/account/quota';
import { formatDate, formatDateTime } from '@/domain/textFormat';
import { useLocale } from '@/hooks/useLocale';

const METER_WIDTH = 56;
const MAX_SEGMENT_COUNT = 5;

export type QuotaMeterProps = { quota: Quota; now: Date };

/** A small quota has one segment for each analysis; a large one is a single bar. */
function getSegmentFractions({ limit, remainingCount }: Quota): number[] {
  if (limit > MAX_SEGMENT_COUNT) return [remainingCount / limit];
  return Array.from({ length: limit }, (_, index) => (index < remainingCount ? 1 : 0));
}

export function QuotaMeter({ quota, now }: QuotaMeterProps): ReactElement {
  const locale = useLocale();
  const { remainingCount, limit, resetAt } = quota;

  if (remainingCount === 0) {
    return (
      <AppText tone="secondary">
        <AppText variant="bodyStrong" tone="warning">
          No analyses left
        </AppText>
        {` · resets ${formatDateTime(resetAt, locale, now)}`}
      </AppText>
    );
  }

  return (
    <View style={styles.row}>
      <AppText tone="secondary" style={styles.fill}>
        <AppText variant="bodyStrong">{`${remainingCount} of ${limit}`}</AppText>
        {` analyses left · resets ${formatDate(resetAt, locale, now)}`}
      </AppText>
      <View style={styles.meter}>
        {getSegmentFractions(quota).map((fraction, index) => (
          <View key={index} style={styles.fill}>
            <ProgressBar fraction={fraction} tone="ai" />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  meter: { flexDirection: 'row', gap: spacing.xs, width: METER_WIDTH },
});
