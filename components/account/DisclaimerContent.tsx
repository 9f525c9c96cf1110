import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { sizes, spacing } from '@/constants/layout';
import { KeyPoint } from './KeyPoint';

/** Below this window height the heading shrinks, so that the consent shows without scrolling. */
const COMPACT_WINDOW_HEIGHT = 760;

export interface DisclaimerContentProps {
  aiProviderName: string;
}

export function DisclaimerContent({ aiProviderName }: DisclaimerContentProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={isCompact ? styles.compactContent : styles.content}>
      <Logo size={isCompact ? sizes.tile : undefined} />
      <View style={styles.heading}>
        <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
          See how your portfolio holds up.
        </AppText>
        <AppText variant="bodyLarge" tone="secondary">
          Squall tests your holdings against any market event you can describe.
        </AppText>
      </View>
      <KeyPoint
        icon="compass"
        tone="action"
        title="Hypothetical, always"
        message="Results are for information. They are not financial, investment, tax or legal advice."
      />
      <KeyPoint
        icon="cpu"
        tone="ai"
        title="Written by an AI model"
        message="It can be wrong. Each projection shows its reasoning so you can judge it."
      />
      <KeyPoint
        icon="lock"
        tone="info"
        title="Your amounts stay private"
        message={`You agree to send your scenario, tickers and weights to ${aiProviderName} for analysis. It never sees your quantities or email.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: spacing.xxxl, paddingHorizontal: spacing.sm },
  compactContent: { gap: spacing.lg, paddingTop: spacing.sm },
  heading: { gap: spacing.sm },
});
