import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/layout';
import type { Plan } from '@/domain/account/account';
import type { Quota } from '@/domain/account/quota';
import { formatDateTime } from '@/domain/textFormat';
import { useLocale } from '@/hooks/useLocale';

const PLAN_DETAILS = {
  free: { name: 'Free plan', portfolios: 'One portfolio', icon: 'user', tone: 'action' },
  pro: { name: 'Squall Pro', portfolios: 'Unlimited portfolios', icon: 'star', tone: 'ai' },
} as const;

export interface PlanSummaryProps {
  plan: Plan;
  quota: Quota;
  now: Date;
  onUpgrade(): void;
}

export function PlanSummary({ plan, quota, now, onUpgrade }: PlanSummaryProps): ReactElement {
  const locale = useLocale();
  const { name, portfolios, icon, tone } = PLAN_DETAILS[plan];

  return (
    <Card style={styles.card}>
      <View style={styles.plan}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.planText}>
          <AppText role="heading" variant="section">
            {name}
          </AppText>
          <AppText tone="secondary">{portfolios}</AppText>
        </View>
      </View>
      <View style={styles.quota}>
        <AppText variant="rowTitle">{`${quota.usedCount} of ${quota.limit} analyses used`}</AppText>
        <ProgressBar
          fraction={quota.usedCount / quota.limit}
          tone={quota.remainingCount === 0 ? 'warning' : tone}
        />
        <AppText tone="secondary">{`${quota.remainingCount} left · resets ${formatDateTime(quota.resetAt, locale, now)}`}</AppText>
      </View>
      {plan === 'free' && <Button variant="pro" label="Upgrade to Pro" onPress={onUpgrade} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  plan: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  planText: { flex: 1 },
  quota: { gap: spacing.sm },
});
