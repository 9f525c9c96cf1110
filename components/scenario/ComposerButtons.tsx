import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Plan } from '@/domain/account/account';
import type { Quota } from '@/domain/account/quota';

export type ComposerButtonsProps = {
  /** Null before the first sync. */
  account: { plan: Plan; quota: Quota } | null;
  isBlocked: boolean;
  isOnline: boolean;
  onAnalyse: () => void;
  onUpgrade: () => void;
};

export function ComposerButtons({
  account,
  isBlocked,
  isOnline,
  onAnalyse,
  onUpgrade,
}: ComposerButtonsProps): ReactElement {
  const isQuotaExhausted = account?.quota.remainingCount === 0;

  return (
    <ButtonRow>
      <Button
        label="Analyse"
        icon={isOnline ? 'zap' : 'wifi-off'}
        isUnavailable={!isOnline}
        isDisabled={isOnline && (isQuotaExhausted || isBlocked)}
        onPress={onAnalyse}
      />
      {isQuotaExhausted && account.plan === 'free' && (
        <Button variant="pro" label="Upgrade to Pro" onPress={onUpgrade} />
      )}
    </ButtonRow>
  );
}
