import type { ErrorCode } from './errors';
import { MAX_HOLDING_COUNT } from './portfolio/portfolio';

/** The text that users see for each error. */
export const ERROR_MESSAGES: Readonly<Record<ErrorCode, string>> = {
  network: 'We couldn’t reach Squall. Check your connection and try again.',
  internal: 'Something went wrong on our side. Please try again.',
  invalid_input: 'Squall couldn’t accept that. Check what you entered and try again.',
  unauthenticated: 'We couldn’t confirm it’s you. Try again, or sign in again.',
  account_deleted: 'This account has been deleted.',
  not_found: 'We couldn’t find that. It may have been deleted.',
  rate_limited: 'Too many tries for now. Please wait a while and try again.',

  code_wrong: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong codes. Ask for a new one.',
  mail_unavailable: 'We couldn’t send the email. Check the address and try again.',

  portfolio_limit: 'The free plan includes one portfolio.',
  portfolio_deleted: 'This portfolio has been deleted.',
  holding_limit: `A portfolio can have up to ${MAX_HOLDING_COUNT} holdings.`,
  duplicate_holding: 'Already in portfolio.',
  storage_full: 'This change couldn’t be saved on your phone. Free up some space and try again.',

  empty_portfolio: 'Add a holding before you run a scenario.',
  missing_rate: 'An exchange rate is missing, so this portfolio can’t be added up.',
  quota_exceeded: 'You’ve used this month’s analyses.',
  run_in_progress:
    'It may use your last analysis this month. Wait for it to finish, or cancel it in Scenarios.',
  invalid_output: 'The AI’s answer didn’t pass our checks, so we threw it out.',
  refused: 'The AI wouldn’t analyse this. Try describing a market event.',
  timeout: 'The analysis took longer than 90 seconds.',
  model_unavailable: 'The AI is unavailable right now. Try again in a few minutes.',

  share_revoked: 'This result is no longer shared.',

  store_unavailable: 'The store isn’t available right now.',
  purchase_failed: 'The purchase didn’t go through.',
  receipt_invalid: 'The store couldn’t confirm an active subscription.',
  receipt_other_account: 'This subscription belongs to another Squall account.',
};
