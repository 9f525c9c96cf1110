import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { colors, getTint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { calculateMonthlyPrice, type StorePlan } from '@/domain/account/billing';
import { formatMoney } from '@/domain/money';
import { useLocale } from '@/hooks/useLocale';

const PLAN_TITLES = { month: 'Monthly', year: 'Annual' };

export type PlanCardProps = {
  plan: StorePlan;
  savingPct: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function PlanCard({
  plan,
  savingPct,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps): ReactElement {
  const locale = useLocale();
  const { period, displayPrice, currency } = plan;
  const title = PLAN_TITLES[period];
  const saving = savingPct === null ? null : `Save ${savingPct}%`;
  const detail =
    period === 'year'
      ? `${formatMoney(calculateMonthlyPrice(plan), currency, locale)} a month`
      : 'Cancel any time';

  return (
    <PressableSurface
      role="radio"
      aria-label={[title, `${displayPrice} a ${period}`, saving, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <SelectionIndicator isSelected={isSelected} tone="ai" />
      <View style={styles.columns}>
        <View style={styles.description}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle">{title}</AppText>
            {saving && <Badge label={saving} tone="gain" />}
          </View>
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        </View>
        <View style={styles.price}>
          <AppText variant="section">{displayPrice}</AppText>
          <AppText variant="caption" tone="secondary">
            a {period}
          </AppText>
        </View>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.aiText, backgroundColor: getTint('ai') },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  description: { flexShrink: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { alignItems: 'flex-end', gap: spacing.xxs },
});
