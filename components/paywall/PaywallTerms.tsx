import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/layout';

export type PaywallTermsProps = {
  isRestoring: boolean;
  onRestore: () => void;
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
};

/** The renewal notice and the links that the stores require on a paywall. */
export function PaywallTerms({
  isRestoring,
  onRestore,
  onOpenTerms,
  onOpenPrivacy,
}: PaywallTermsProps): ReactElement {
  return (
    <>
      <AppText variant="caption" tone="secondary" align="center">
        Renews automatically until you cancel in the store.
      </AppText>
      <View style={styles.links}>
        <TextLink label={isRestoring ? 'Restoring…' : 'Restore purchases'} onPress={onRestore} />
        <TextLink label="Terms" onPress={onOpenTerms} />
        <TextLink label="Privacy" onPress={onOpenPrivacy} />
      </View>
    </>
  );
}

// The negative margin keeps the 44 pt touch targets from enlarging the footer.
const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
