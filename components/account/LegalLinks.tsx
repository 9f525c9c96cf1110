import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/layout';

export interface LegalLinksProps {
  onOpenTerms(): void;
  onOpenPrivacy(): void;
}

/** The last row of a screen's footer. */
export function LegalLinks({ onOpenTerms, onOpenPrivacy }: LegalLinksProps): ReactElement {
  return (
    <View style={styles.row}>
      <TextLink label="Terms" onPress={onOpenTerms} />
      <TextLink label="Privacy" onPress={onOpenPrivacy} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already pad the text.
  row: { flexDirection: 'row', justifyContent: 'center', marginVertical: -spacing.sm },
});
