import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/layout';

const CARD_HEIGHT = 70;

export function PlanSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading plans" style={styles.list}>
      <Skeleton height={CARD_HEIGHT} radius={radii.card} />
      <Skeleton height={CARD_HEIGHT} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
