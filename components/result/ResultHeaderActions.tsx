import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { iconSizes } from '@/constants/layout';

export type ResultHeaderActionsProps = { onOpenMix: () => void; onOpenMenu: () => void };

export function ResultHeaderActions({
  onOpenMix,
  onOpenMenu,
}: ResultHeaderActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <IconButton
        icon="sliders"
        label="Try a different mix"
        iconSize={iconSizes.md}
        onPress={onOpenMix}
      />
      <IconButton icon="more-horizontal" label="More actions" onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
