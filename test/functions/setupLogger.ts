import { takeLoggedErrors } from './loggedErrors';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn(), error: jest.fn() }));

// Fails a test in which a handler logged an error that the test did not take.
afterEach(() => {
  expect(takeLoggedErrors()).toEqual([]);
});
