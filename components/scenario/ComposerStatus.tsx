import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import type { Quota } from '@/domain/account/quota';
import { QuotaMeter } from './QuotaMeter';

export type ComposerStatusProps = {
  /** From `describeRunBlocker`. */
  blocker: string | null;
  /** Undefined before the first sync. */
  quota: Quota | undefined;
  now: Date;
};

/** The remaining quota, or the reason why the portfolio cannot be analysed. */
export function ComposerStatus({ blocker, quota, now }: ComposerStatusProps): ReactElement | null {
  if (blocker !== null && quota?.remainingCount !== 0) {
    return <AppText tone="warning">{blocker}</AppText>;
  }
  return quota ? <QuotaMeter quota={quota} now={now} /> : null;
}
