import { deleteAccount } from './auth/deleteAccount';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import { verifyPurchase } from './billing/verifyPurchase';
import type { Callable } from './callable';
import { getFxRates } from './fx/getFxRates';
import { sync } from './portfolios/sync';
import { deleteSavedResult } from './results/deleteSavedResult';
import { getResults } from './results/getResults';
import { pullSavedResults } from './results/pullSavedResults';
import { renameSavedResult } from './results/renameSavedResult';
import { reportResult } from './results/reportResult';
import { saveResult } from './results/saveResult';
import { cancelRun } from './scenarios/cancelRun';
import { getRun } from './scenarios/getRun';
import { listRuns } from './scenarios/listRuns';
import { runScenario } from './scenarios/runScenario';
import { createShare } from './sharing/createShare';
import { getShared } from './sharing/getShared';
import { listShares } from './sharing/listShares';
import { revokeShare } from './sharing/revokeShare';

export const CALLABLES: readonly Callable[] = [
  // Sign-in and account
  requestCode,
  verifyCode,
  deleteAccount,
  // Billing
  verifyPurchase,
  // Exchange rates
  getFxRates,
  // Analysis
  runScenario,
  getRun,
  cancelRun,
  listRuns,
  // Portfolios
  sync,
  // Results
  saveResult,
  renameSavedResult,
  deleteSavedResult,
  pullSavedResults,
  getResults,
  reportResult,
  // Sharing
  createShare,
  revokeShare,
  listShares,
  getShared,
];
