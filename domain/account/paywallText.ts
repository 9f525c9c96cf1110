import { PLAN_LIMITS } from './account';
import { ERROR_MESSAGES } from '../errorMessages';
import type { ErrorCode } from '../errors';

export const SUBSCRIBED_MESSAGE = 'Welcome to Squall Pro.';
export const RESTORED_MESSAGE = 'Squall Pro is restored.';
export const NOTHING_TO_RESTORE_MESSAGE = 'This store account has no subscription to restore.';

export interface PaywallNotice {
  tone: 'info' | 'warning' | 'error';
  title?: string;
  message: string;
}

export const PAYWALL_NOTICES = {
  cancelled: { tone: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
  pending: {
    tone: 'info',
    title: 'Waiting for the store',
    message: 'Your payment needs approval. Pro starts by itself once it goes through.',
  },
  unverified: {
    tone: 'warning',
    title: 'Your payment is safe',
    message: 'We couldn’t switch on Pro yet. Try again now: you won’t be charged twice.',
  },
  nothingToRestore: { tone: 'info', message: NOTHING_TO_RESTORE_MESSAGE },
  offline: { tone: 'warning', message: 'You’re offline. Reconnect to subscribe or restore.' },
} satisfies Record<string, PaywallNotice>;

const NEXT_STEPS: Partial<Record<ErrorCode, string>> = {
  purchase_failed: 'Check your payment method and try again.',
  store_unavailable: 'Try again in a few minutes.',
  receipt_invalid: 'If you were charged, tap Restore purchases.',
  receipt_other_account: 'Sign in with that account’s email to use it.',
};

export function describePurchaseFailure(errorCode: ErrorCode): PaywallNotice {
  const nextStep = NEXT_STEPS[errorCode];
  return nextStep
    ? { tone: 'error', message: `${ERROR_MESSAGES[errorCode]} ${nextStep}` }
    : { tone: 'error', message: ERROR_MESSAGES[errorCode] };
}

/** Says why the paywall appeared. `reason` is a route parameter, so it can be any text. */
export function describePaywallReason(reason: string | undefined): string {
  switch (reason) {
    case 'portfolio_limit':
      return ERROR_MESSAGES.portfolio_limit;
    case 'quota_exceeded':
      return `You’ve used this month’s ${PLAN_LIMITS.free.monthlyAnalysisCount} free analyses.`;
    default:
      return 'Test more scenarios on more portfolios.';
  }
}
