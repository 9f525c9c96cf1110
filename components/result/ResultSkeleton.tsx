import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/layout';

export function ResultSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading the result" style={styles.blocks}>
      <Skeleton height={14} />
      <Skeleton height={14} width="70%" />
      <Skeleton height={52} width="55%" />
      <Skeleton height={16} width="80%" />
      <Skeleton height={240} radius={radii.card} />
      <Skeleton height={120} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md, paddingTop: spacing.sm },
});
