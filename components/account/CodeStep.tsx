import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';
import { CodeField } from './CodeField';
import { SignInFrame } from './SignInFrame';

export interface CodeStepProps {
  email: string;
  code: string;
  fieldError: string | null;
  requestError: string | null;
  isVerifying: boolean;
  isResending: boolean;
  isSlow: boolean;
  resendDelaySeconds: number;
  onChangeText(text: string): void;
  onSubmit(): void;
  onResend(): void;
  onChangeEmail(): void;
}

export function CodeStep({
  email,
  code,
  fieldError,
  requestError,
  isVerifying,
  isResending,
  isSlow,
  resendDelaySeconds,
  onChangeText,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  return (
    <SignInFrame
      isSlow={isSlow}
      error={requestError}
      action={{ label: 'Sign in', isLoading: isVerifying, onPress: onSubmit }}
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Check your email
        </AppText>
        <View>
          <AppText variant="bodyLarge" tone="secondary">
            We sent a six-digit code to
          </AppText>
          <AppText variant="rowTitle">{email}</AppText>
        </View>
      </View>
      <View>
        <CodeField code={code} error={fieldError} onChangeText={onChangeText} onSubmit={onSubmit} />
        <View style={styles.actions}>
          <Button
            variant="text"
            size="compact"
            label={resendDelaySeconds > 0 ? `Resend in ${resendDelaySeconds} s` : 'Resend code'}
            isDisabled={resendDelaySeconds > 0 || isVerifying}
            isLoading={isResending}
            onPress={onResend}
          />
          <Button
            variant="text"
            size="compact"
            label="Change email"
            isDisabled={isVerifying || isResending}
            onPress={onChangeEmail}
          />
        </View>
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: spacing.xs,
  },
});
