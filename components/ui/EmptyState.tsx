import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.group}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="bodyLarge" tone="secondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.group}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  group: { alignSelf: 'stretch', gap: spacing.sm },
});
