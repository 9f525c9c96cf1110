import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

/** A shorter window omits the logo, so that both plans fit above the footer. */
const MIN_LOGO_WINDOW_HEIGHT = 760;
const LOGO_SIZE = 56;
/** Above this text scale, pinned terms would leave too little height for the plans. */
const MAX_PINNED_TERMS_FONT_SCALE = 1.3;

export type PaywallFrameProps = {
  title: string;
  subtitle: string;
  footer: ReactNode;
  terms?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

export function PaywallFrame({
  title,
  subtitle,
  footer,
  terms,
  onClose,
  children,
}: PaywallFrameProps): ReactElement {
  const { height, fontScale } = useWindowLayout();
  const hasLogo = height >= MIN_LOGO_WINDOW_HEIGHT;
  const areTermsPinned = fontScale <= MAX_PINNED_TERMS_FONT_SCALE;
  return (
    <Screen
      kind="headerless"
      background={
        <LinearGradient colors={[colors.aiPanel, colors.background]} style={styles.gradient} />
      }
      header={<IconButton icon="x" label="Close" onPress={onClose} style={styles.close} />}
      footer={
        <>
          {footer}
          {areTermsPinned && terms}
        </>
      }
      contentStyle={styles.content}
    >
      {hasLogo && <Logo size={LOGO_SIZE} />}
      <View style={styles.heading}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText variant="bodyLarge" tone="secondary">
          {subtitle}
        </AppText>
      </View>
      {children}
      {!areTermsPinned && terms}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
  close: { alignSelf: 'flex-start', marginTop: spacing.xs, marginLeft: spacing.xs },
  content: { gap: spacing.xl, paddingBottom: spacing.lg },
  heading: { gap: spacing.xs },
});
