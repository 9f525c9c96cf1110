import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { FxRates } from '@/domain/fx';
import {
  listMissingRates,
  listRequiredRates,
  type CurrencyExposure,
} from '@/domain/portfolio/fxUsage';
import { formatDateTime } from '@/domain/textFormat';
import { useLocale } from '@/hooks/useLocale';

export type FxNoticeProps = {
  portfolios: readonly CurrencyExposure[];
  fxRates: FxRates | null;
  status: 'loading' | 'fresh' | 'cached' | 'stale' | 'unavailable';
  now: Date;
  onRetry: () => void;
};

/** Warns when the rates that `portfolios` need are stale or missing. Otherwise renders nothing. */
export function FxNotice({
  portfolios,
  fxRates,
  status,
  now,
  onRetry,
}: FxNoticeProps): ReactElement | null {
  const locale = useLocale();
  if (status === 'loading' || listRequiredRates(portfolios).length === 0) return null;
  const action = { label: 'Refresh rates', onPress: onRetry };

  if (!fxRates) {
    return (
      <Banner
        tone="warning"
        title="No exchange rates"
        message="Holdings in different currencies can’t be added up or analysed until rates load."
        action={action}
      />
    );
  }

  const missingRates = listMissingRates(portfolios, fxRates);
  if (missingRates.length > 0) {
    return (
      <Banner
        tone="warning"
        title={`No exchange rate for ${missingRates.join(', ')}`}
        message="Without it, the holdings can’t be added up or analysed. Refresh, or use another currency."
        action={action}
      />
    );
  }

  if (status !== 'stale') return null;
  return (
    <Banner
      tone="warning"
      title="Stale rates"
      message={`Values use rates from ${formatDateTime(fxRates.fetchedAt, locale, now)}.`}
      action={action}
    />
  );
}
