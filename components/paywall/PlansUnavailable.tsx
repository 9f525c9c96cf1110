import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/layout';

export function PlansUnavailable(): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon="shopping-bag" tone="warning" />
      <AppText role="heading" variant="rowTitle" align="center">
        The store isn’t available
      </AppText>
      <AppText tone="secondary" align="center">
        We can’t show prices right now. Your free plan keeps working, so try again later.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: spacing.xl } });
