import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Plan } from '@/domain/account/account';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import type { FxRates } from '@/domain/fx';
import { listMissingRates } from '@/domain/portfolio/fxUsage';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import type { Quota } from '@/domain/account/quota';
import { QuotaMeter } from './QuotaMeter';

export type ComposerFooterProps = {
  portfolio: Portfolio;
  fxRates: FxRates | null;
  isFxLoading: boolean;
  /** Null before the first sync. */
  account: { plan: Plan; quota: Quota } | null;
  now: Date;
  isOnline: boolean;
  onAnalyse: () => void;
  onUpgrade: () => void;
};

function describeBlocker({ portfolio, fxRates, isFxLoading }: ComposerFooterProps): string | null {
  if (portfolio.holdings.length === 0) return ERROR_MESSAGES.empty_portfolio;
  if (listMissingRates([portfolio], fxRates).length === 0) return null;
  return isFxLoading ? 'Loading exchange rates…' : ERROR_MESSAGES.missing_rate;
}

/** The Analyse button, beneath the remaining quota or the reason why it is blocked. */
export function ComposerFooter(props: ComposerFooterProps): ReactElement {
  const { account, now, isOnline, onAnalyse, onUpgrade } = props;
  const isQuotaExhausted = account?.quota.remainingCount === 0;
  const blocker = isQuotaExhausted ? null : describeBlocker(props);

  return (
    <>
      {blocker !== null && <AppText tone="warning">{blocker}</AppText>}
      {blocker === null && account && <QuotaMeter quota={account.quota} now={now} />}
      <ButtonRow>
        <Button
          label="Analyse"
          icon={isOnline ? 'zap' : 'wifi-off'}
          isUnavailable={!isOnline}
          isDisabled={isOnline && (isQuotaExhausted || blocker !== null)}
          onPress={onAnalyse}
        />
        {isQuotaExhausted && account.plan === 'free' && (
          <Button variant="pro" label="Upgrade to Pro" onPress={onUpgrade} />
        )}
      </ButtonRow>
    </>
  );
}
