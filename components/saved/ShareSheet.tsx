import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors } from '@/constants/colors';
import { iconSizes, spacing } from '@/constants/layout';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { useCloseThenRun } from '../ui/useCloseThenRun';

const DISCLOSURES = [
  {
    title: 'They will see',
    icon: 'eye',
    tone: 'action',
    lines: [
      'Your scenario, exactly as you wrote it',
      'Tickers, weights and projected changes',
      'The reasoning and the risk factors',
    ],
  },
  {
    title: 'They won’t see',
    icon: 'eye-off',
    tone: 'secondary',
    lines: ['Quantities, prices or amounts', 'Your email, portfolio name or notes'],
  },
] as const;

export interface ShareSheetProps {
  isVisible: boolean;
  /** Called after the sheet has closed, so that the system sheet can open. */
  onShare(): void;
  onOpenLinks(): void;
  onClose(): void;
}

export function ShareSheet({
  isVisible,
  onShare,
  onOpenLinks,
  onClose,
}: ShareSheetProps): ReactElement {
  const { closeThenRun, runDeferredAction } = useCloseThenRun(onClose);
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Share this result"
      subtitle="Anyone with the link can read it until you stop sharing."
      onClose={onClose}
      onClosed={runDeferredAction}
      footer={
        <>
          <Button icon="share" label="Share link" onPress={() => closeThenRun(onShare)} />
          <Button
            variant="text"
            size="compact"
            label="Manage shared links"
            onPress={() => closeThenRun(onOpenLinks)}
          />
        </>
      }
    >
      {DISCLOSURES.map(({ title, icon, tone, lines }) => (
        <Card key={title}>
          <AppText role="heading" variant="rowTitle">
            {title}
          </AppText>
          {lines.map((line) => (
            <View key={line} style={styles.line}>
              <Icon name={icon} size={iconSizes.sm} color={toneColors[tone]} />
              <AppText style={styles.lineText}>{line}</AppText>
            </View>
          ))}
        </Card>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineText: { flex: 1 },
});
