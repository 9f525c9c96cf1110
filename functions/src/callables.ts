import { deleteAccount } from './auth/deleteAccount';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import type { Callable } from './callable';
import { getFxRates } from './fx/getFxRates';
import { sync } from './portfolios/sync';
import { cancelRun } from './scenarios/cancelRun';
import { getRun } from './scenarios/getRun';
import { listRuns } from './scenarios/listRuns';
import { runScenario } from './scenarios/runScenario';

export const CALLABLES: readonly Callable[] = [
  // Sign-in and account
  requestCode,
  verifyCode,
  deleteAccount,
  // Exchange rates
  getFxRates,
  // Analysis
  runScenario,
  getRun,
  cancelRun,
  listRuns,
  // Portfolios
  sync,
];
