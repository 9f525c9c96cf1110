import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/layout';
import { PLAN_LIMITS } from '@/domain/account/account';

const BENEFITS = [
  {
    icon: 'zap',
    title: `${PLAN_LIMITS.pro.monthlyAnalysisCount} analyses a month`,
    freeLimit: PLAN_LIMITS.free.monthlyAnalysisCount,
  },
  { icon: 'pie-chart', title: 'Unlimited portfolios', freeLimit: PLAN_LIMITS.free.portfolioCount },
] as const;

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, freeLimit }) => (
        <View key={icon} accessible style={styles.row}>
          <IconTile icon={icon} tone="ai" />
          <View style={styles.text}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="caption" tone="secondary">
              {freeLimit} on the free plan
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
