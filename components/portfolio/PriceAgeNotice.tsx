import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { toneColors } from '@/constants/colors';
import { iconSizes, spacing } from '@/constants/layout';
import type { Holding } from '@/domain/portfolio/holding';
import { getPriceAge } from '@/domain/portfolio/priceAge';

export type PriceAgeNoticeProps = {
  holdings: readonly Holding[];
  now: Date;
  onUpdatePrices: () => void;
};

export function PriceAgeNotice({
  holdings,
  now,
  onUpdatePrices,
}: PriceAgeNoticeProps): ReactElement | null {
  const priceAge = getPriceAge(holdings, now);
  if (!priceAge) return null;
  const tone = priceAge.isOutdated ? 'warning' : 'secondary';

  return (
    <View style={styles.notice}>
      <Icon
        name={priceAge.isOutdated ? 'alert-triangle' : 'clock'}
        size={iconSizes.sm}
        color={toneColors[tone]}
      />
      <AppText tone={tone} style={styles.description}>
        {priceAge.description}
      </AppText>
      <Button
        variant="text"
        size="compact"
        label="Update"
        accessibilityLabel="Update prices"
        onPress={onUpdatePrices}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
});
