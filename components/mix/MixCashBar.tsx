import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';
import { hasCash, isWeightChanged, type Mix } from '@/domain/result/mix';
import { formatWeight } from '@/domain/percent';
import { useLocale } from '@/hooks/useLocale';

export type MixCashBarProps = { mix: Mix; onReset: () => void };

export function MixCashBar({ mix, onReset }: MixCashBarProps): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="section">
          Cash {formatWeight(hasCash(mix) ? mix.cashPct : '0', locale)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {hasCash(mix)
            ? `In ${mix.baseCurrency}. It doesn’t move.`
            : 'Lower a holding to free some.'}
        </AppText>
      </View>
      <Button
        variant="secondary"
        size="compact"
        icon="rotate-ccw"
        label="Reset"
        isDisabled={!mix.holdings.some(isWeightChanged)}
        onPress={onReset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
