import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/layout';
import type { PaywallNotice } from '@/domain/account/paywallText';

export type PaywallFooterProps = {
  notice: PaywallNotice | null;
  action: ButtonProps;
  isRestoring: boolean;
  onRestore: () => void;
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
};

export function PaywallFooter({
  notice,
  action,
  isRestoring,
  onRestore,
  onOpenTerms,
  onOpenPrivacy,
}: PaywallFooterProps): ReactElement {
  return (
    <>
      {notice && <Banner {...notice} />}
      <Button variant="pro" {...action} />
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
