import type { ErrorCode } from '../errors';
import type { Portfolio } from '../portfolio/portfolio';

export type EditOutcome =
  /** `portfolio` is the new version of the edited portfolio. */
  | { status: 'applied'; portfolio: Portfolio }
  /** A later write replaced the edit, or the edit had nothing left to do. */
  | { status: 'superseded' }
  | { status: 'rejected'; errorCode: ErrorCode };
