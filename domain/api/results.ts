import { z } from 'zod';
import { accountSchema } from '../account/account';
import { nameSchema } from '../name';
import { reportSchema } from '../result/report';
import { scenarioResultSchema } from '../result/result';
import { savedResultChangeSchema } from '../result/savedResult';

export const MAX_RESULT_BATCH_SIZE = 10;

const runIdInput = z.object({ runId: z.uuid() });
const namedRunInput = runIdInput.extend({ name: nameSchema });
const changeOutput = z.object({
  change: savedResultChangeSchema,
  /** The account's `savedResultsRevision` before `change`. */
  previousRevision: z.number().int(),
  account: accountSchema,
});

export const resultContracts = {
  /** A run has at most one saved entry, so repeating the call only sets the name. */
  saveResult: { input: namedRunInput, output: changeOutput },
  /** Rejects with `not_found` when the result is not saved. */
  renameSavedResult: { input: namedRunInput, output: changeOutput },
  /** Keeps the run and its link. Repeating the call succeeds. */
  deleteSavedResult: { input: runIdInput, output: changeOutput },
  /** Returns one page of the changes after `sinceRevision`, in revision order. */
  pullSavedResults: {
    input: z.object({ sinceRevision: z.number().int().nonnegative() }),
    output: z.object({ changes: z.array(savedResultChangeSchema), hasMore: z.boolean() }),
  },
  /** Rejects with `not_found` unless every id is a succeeded run of the caller. */
  getResults: {
    input: z.object({ runIds: z.array(z.uuid()).max(MAX_RESULT_BATCH_SIZE) }),
    output: z.object({ results: z.array(scenarioResultSchema) }),
  },
  reportResult: { input: reportSchema.extend(runIdInput.shape), output: z.object({}) },
};
