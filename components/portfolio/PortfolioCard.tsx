import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PercentText } from '@/components/ui/PercentText';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { colors } from '@/constants/colors';
import { iconSizes, radii, sizes, spacing } from '@/constants/layout';
import type { FxRates } from '@/domain/fx';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { formatCount } from '@/domain/textFormat';
import { PendingMarker } from './PendingMarker';
import { PortfolioTotal } from './PortfolioTotal';

/** At the default text size. The details wrap beneath a name that would be narrower. */
const MIN_NAME_WIDTH = 120;

export type PortfolioCardProps = {
  portfolio: Portfolio;
  fxRates: FxRates | null;
  isFxLoading: boolean;
  isPending: boolean;
  onOpen: (portfolioId: string) => void;
  onOpenResult: (runId: string) => void;
  onRunScenario: (portfolioId: string) => void;
  onAddHolding: (portfolioId: string) => void;
};

export const PortfolioCard = memo(function PortfolioCard({
  portfolio,
  fxRates,
  isFxLoading,
  isPending,
  onOpen,
  onOpenResult,
  onRunScenario,
  onAddHolding,
}: PortfolioCardProps): ReactElement {
  const { id, name, baseCurrency, holdings, lastRun } = portfolio;
  const { fontScale } = useWindowLayout();
  const nextStep =
    holdings.length > 0
      ? { status: 'No scenarios yet', action: 'Run one', onPress: onRunScenario }
      : { status: 'No holdings yet', action: 'Add one', onPress: onAddHolding };

  return (
    <View style={styles.card}>
      <PressableSurface onPress={() => onOpen(id)} style={styles.body}>
        <View style={styles.heading}>
          <AppText
            variant="rowTitle"
            style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
          >
            {name}
          </AppText>
          <View style={styles.details}>
            {isPending && <PendingMarker />}
            <AppText variant="caption" tone="secondary" style={styles.count}>
              {`${baseCurrency} · ${formatCount(holdings.length, 'holding')}`}
            </AppText>
            <Icon name="chevron-right" size={iconSizes.sm} color={colors.textSecondary} />
          </View>
        </View>
        <PortfolioTotal
          portfolio={portfolio}
          fxRates={fxRates}
          isFxLoading={isFxLoading}
          size="card"
        />
      </PressableSurface>
      <PressableSurface
        onPress={() => (lastRun ? onOpenResult(lastRun.runId) : nextStep.onPress(id))}
        style={styles.footer}
      >
        <AppText tone="secondary" style={styles.status}>
          {lastRun ? `Last run: ${lastRun.title}` : nextStep.status}
        </AppText>
        {lastRun ? (
          <PercentText pct={lastRun.overallPct} variant="bodyStrong" />
        ) : (
          <AppText variant="bodyStrong" tone="action">
            {nextStep.action}
          </AppText>
        )}
      </PressableSurface>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
  body: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  name: { flexGrow: 1 },
  details: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  status: { flex: 1 },
});
