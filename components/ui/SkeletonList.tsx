import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';

import { GroupedList } from './GroupedList';
import { Skeleton } from './Skeleton';

export type SkeletonListProps = {
  /** The accessible name, such as "Loading saved results". */
  label: string;
  rowCount?: number;
};

/** The loading state of a grouped list of tile rows. */
export function SkeletonList({ label, rowCount = 4 }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <GroupedList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.tile} height={sizes.tile} radius={radii.tile} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={spacing.lg} />
              <Skeleton width="80%" height={spacing.md} />
            </View>
            <Skeleton width="18%" height={spacing.lg} />
          </View>
        ))}
      </GroupedList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
