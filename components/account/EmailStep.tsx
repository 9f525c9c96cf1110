import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { TextField } from '@/components/ui/TextField';
import { sizes, spacing } from '@/constants/layout';
import { SignInFrame } from './SignInFrame';

export interface EmailStepProps {
  emailText: string;
  fieldError: string | null;
  requestError: string | null;
  isPending: boolean;
  isSlow: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function EmailStep({
  emailText,
  fieldError,
  requestError,
  isPending,
  isSlow,
  onChangeText,
  onSubmit,
}: EmailStepProps): ReactElement {
  return (
    <SignInFrame
      isSlow={isSlow}
      error={requestError}
      action={{ label: 'Send code', isLoading: isPending, onPress: onSubmit }}
    >
      <View style={styles.heading}>
        <Logo size={sizes.tile} />
        <AppText role="heading" variant="title" style={styles.title}>
          Sign in to Squall
        </AppText>
      </View>
      <AppText variant="bodyLarge" tone="secondary">
        We’ll email you a six-digit code. If you’re new, that also creates your account.
      </AppText>
      <TextField
        label="Email"
        placeholder="you@example.com"
        value={emailText}
        error={fieldError}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
      />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
