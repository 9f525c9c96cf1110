import { ERROR_MESSAGES } from '../errorMessages';
import { PRESETS } from './scenario';
import type { ListedRun, RunFailureCode, TrackedRun } from './trackedRun';

export const NO_CHARGE_NOTE = 'No analysis was used.';

export interface RunProblem {
  title: string;
  message: string;
  /** States whether the run counts against the quota. */
  quotaNote: string;
  /** The action that is most likely to help. */
  suggestedAction: 'retry' | 'edit';
  retryLabel: string;
}

const FAILURES: Partial<Record<RunFailureCode, Partial<RunProblem>>> = {
  invalid_output: { title: 'That answer didn’t hold up' },
  refused: { title: 'Scenario declined', suggestedAction: 'edit' },
  timeout: { title: 'That took too long' },
  model_unavailable: { title: 'The AI isn’t responding' },
  network: { title: 'The analysis didn’t start' },
  rate_limited: {
    title: 'Time for a short break',
    message: 'You’ve started a lot of analyses in the past hour. Try again a little later.',
  },
  quota_exceeded: {
    title: 'No analyses left',
    message: `${ERROR_MESSAGES.quota_exceeded} Account shows when they reset.`,
    quotaNote: 'This attempt wasn’t counted.',
  },
  run_in_progress: { title: 'Another analysis is running' },
  empty_portfolio: { title: 'Nothing to analyse', suggestedAction: 'edit' },
  missing_rate: { title: 'Couldn’t value the portfolio' },
  portfolio_deleted: { title: 'Portfolio not found', suggestedAction: 'edit' },
  not_found: { title: 'Portfolio not found', suggestedAction: 'edit' },
  edit_rejected: {
    title: 'A change wasn’t saved',
    suggestedAction: 'edit',
    retryLabel: 'Analyse anyway',
  },
};

const DISCONNECTION: RunProblem = {
  title: 'Connection lost',
  message: 'The analysis may still be running. We’ll keep checking.',
  quotaNote: 'It uses one analysis only if it finishes. Retry won’t use a second.',
  suggestedAction: 'retry',
  retryLabel: 'Retry',
};

const UNDELIVERED_CANCELLATION: RunProblem = {
  title: 'Not cancelled yet',
  message: 'We couldn’t reach Squall to stop the analysis. We’ll keep trying.',
  quotaNote: 'If it finishes first, it uses one analysis and the result will be in Scenarios.',
  suggestedAction: 'retry',
  retryLabel: 'Try cancelling again',
};

/** Describes a run that has failed or is disconnected. */
export function describeRunProblem(run: TrackedRun): RunProblem {
  if (run.status === 'running') {
    return run.isCancelRequested ? UNDELIVERED_CANCELLATION : DISCONNECTION;
  }
  const errorCode = run.errorCode ?? 'internal';
  return {
    title: 'The analysis didn’t finish',
    message:
      errorCode === 'edit_rejected'
        ? 'One of your latest changes to this portfolio was turned down, so we stopped before analysing without it.'
        : ERROR_MESSAGES[errorCode],
    quotaNote: NO_CHARGE_NOTE,
    suggestedAction: 'retry',
    retryLabel: 'Retry',
    ...FAILURES[errorCode],
  };
}

/** Returns the model's title, or until there is one, the preset's label or the user's text. */
export function getRunTitle({ title, presetKey, prompt }: ListedRun): string {
  return title ?? (presetKey ? PRESETS[presetKey].label : prompt);
}
