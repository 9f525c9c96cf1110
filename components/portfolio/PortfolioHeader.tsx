import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/layout';
import { MAX_HOLDING_COUNT } from '@/domain/portfolio/portfolio';
import { PortfolioTotal, type PortfolioTotalProps } from './PortfolioTotal';

export type PortfolioHeaderProps = Omit<PortfolioTotalProps, 'size'> & {
  /** The notices between the total and the holdings. */
  children: ReactNode;
  onAddHolding: () => void;
  onImport: () => void;
};

export function PortfolioHeader({
  children,
  onAddHolding,
  onImport,
  ...totalProps
}: PortfolioHeaderProps): ReactElement {
  const { baseCurrency, holdings } = totalProps.portfolio;
  return (
    <View>
      <AppText tone="secondary">{`Total value · ${baseCurrency}`}</AppText>
      <PortfolioTotal {...totalProps} size="hero" />
      <View style={styles.notices}>{children}</View>
      <SectionHeader
        title="Holdings"
        action={
          <>
            <Button variant="text" size="compact" label="Import" onPress={onImport} />
            <Button
              variant="text"
              size="compact"
              icon="plus"
              label="Add"
              accessibilityLabel="Add holding"
              isUnavailable={holdings.length >= MAX_HOLDING_COUNT}
              onPress={onAddHolding}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
