import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/layout';

const CARD_KEYS = ['first', 'second'];

export function PortfolioListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading portfolios" style={styles.stack}>
      {CARD_KEYS.map((key) => (
        <Card key={key} style={styles.stack}>
          <Skeleton height={18} width="35%" />
          <Skeleton height={36} width="60%" />
          <Skeleton height={8} />
          <Skeleton height={16} width="45%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
