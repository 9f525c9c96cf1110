import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { listRequiredRates } from '@/domain/portfolio/fxUsage';
import { formatDateTime } from '@/domain/textFormat';
import { useLocale } from '@/hooks/useLocale';
import type { FxNoticeProps } from './FxNotice';

export type FxFootnoteProps = Omit<FxNoticeProps, 'onRetry'> & { onOpenUrl: (url: string) => void };

/** The date and attribution of the rates. Renders nothing when `portfolios` use no rate. */
export function FxFootnote({
  portfolios,
  fxRates,
  status,
  now,
  onOpenUrl,
}: FxFootnoteProps): ReactElement | null {
  const locale = useLocale();
  if (!fxRates || listRequiredRates(portfolios).length === 0) return null;
  const { attribution, fetchedAt } = fxRates;
  const subject = status === 'fresh' ? 'Exchange rates' : 'Saved exchange rates';

  return (
    <View style={styles.footnote}>
      <AppText variant="caption" tone="secondary" align="center">
        {`${subject} from ${formatDateTime(fetchedAt, locale, now)}`}
      </AppText>
      {attribution && (
        <TextLink label={attribution.text} onPress={() => onOpenUrl(attribution.url)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { alignItems: 'center' },
});
