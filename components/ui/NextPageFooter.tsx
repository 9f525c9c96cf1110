import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

export type NextPageStatus = 'idle' | 'loading' | 'failed';

export type NextPageFooterProps = {
  /** What the next page holds, as it reads in a sentence: `older links`. */
  subject: string;
  status: NextPageStatus;
  onRetry: () => void;
};

/**
 * The footer of a paged list. While `status` is `failed`, the list must not pass `onEndReached`:
 * each change of this footer's height calls it again, which would retry without end.
 */
export function NextPageFooter({
  subject,
  status,
  onRetry,
}: NextPageFooterProps): ReactElement | null {
  if (status === 'idle') return null;
  return (
    <View style={styles.footer}>
      {status === 'loading' ? (
        <ActivityIndicator aria-label={`Loading ${subject}`} color={colors.textSecondary} />
      ) : (
        <>
          <AppText tone="secondary">{`We couldn’t load ${subject}.`}</AppText>
          <Button variant="text" size="compact" label="Try again" onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.lg },
});
