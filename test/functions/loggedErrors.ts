import * as logger from 'firebase-functions/logger';

/** Returns the arguments of each `logger.error` call so far, and marks those calls as expected. */
export function takeLoggedErrors() {
  const logError = jest.mocked(logger.error);
  const { calls } = logError.mock;
  logError.mockClear();
  return calls;
}
