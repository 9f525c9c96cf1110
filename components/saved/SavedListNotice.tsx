import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/layout';
import type { ErrorCode } from '@/domain/errors';
import { Banner, type BannerProps } from '../ui/Banner';

export interface SavedListNoticeProps {
  isOnline: boolean;
  errorCode: ErrorCode | null;
  onRetry(): void;
}

function getNotice({ isOnline, errorCode, onRetry }: SavedListNoticeProps): BannerProps | null {
  if (!isOnline) {
    const message = 'Offline. You can still read and compare your saved results.';
    return { tone: 'info', icon: 'wifi-off', message };
  }
  if (errorCode === null) return null;
  const message =
    errorCode === 'storage_full'
      ? 'Your phone is out of space, so some results won’t open offline.'
      : 'We couldn’t update your saved results.';
  return { tone: 'warning', message, action: { label: 'Try again', onPress: onRetry } };
}

export function SavedListNotice(props: SavedListNoticeProps): ReactElement | null {
  const notice = getNotice(props);
  return notice && <Banner {...notice} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.lg } });
