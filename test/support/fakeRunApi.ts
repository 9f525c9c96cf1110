import { AppError, type ErrorCode } from '@/domain/errors';
import type { Api } from '@/lib/services';

type Responder = (input: { runId: string; cursor: string | null }) => unknown;

export function rejectWith(errorCode: ErrorCode) {
  return () => Promise.reject(new AppError(errorCode, `Fake ${errorCode}`));
}

export function neverRespond() {
  return new Promise<never>(() => undefined);
}

/** The run callables as mocks. By default the server has no run and `runScenario` never responds. */
export function createFakeRunApi() {
  const callables = {
    runScenario: jest.fn<unknown, Parameters<Responder>>(neverRespond),
    getRun: jest.fn<unknown, Parameters<Responder>>(rejectWith('not_found')),
    cancelRun: jest.fn<unknown, Parameters<Responder>>(() => ({ run: null })),
    listRuns: jest.fn<unknown, Parameters<Responder>>(() => ({ runs: [], nextCursor: null })),
  };
  const call = async (name: keyof typeof callables, input: Parameters<Responder>[0]) =>
    callables[name](input);
  return { ...callables, call: call as Api['call'] };
}
