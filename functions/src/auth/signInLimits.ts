import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { AuthDependencies } from '../dependencies';
import { consumeRateLimits, getKeyedCounter, type RateCounter, type RateLimit } from '../rateLimit';
import { hashWithSecret } from './signInCodes';

/** With five attempts for each code, these allow 100 guesses a day at one account. */
const EMAIL_LIMITS: readonly RateLimit[] = [
  { name: 'hourlyCodesByEmail', maxCount: 5, windowMs: HOUR_MS },
  { name: 'dailyCodesByEmail', maxCount: 20, windowMs: DAY_MS },
];

/** Higher, because many phones on a mobile network share one address. */
const CLIENT_LIMIT: RateLimit = { name: 'hourlyCodesByClient', maxCount: 60, windowMs: HOUR_MS };

function getCounter(
  limit: RateLimit,
  subject: string,
  dependencies: AuthDependencies,
): RateCounter {
  return getKeyedCounter(dependencies.firestore, limit, hashWithSecret(subject, dependencies));
}

/** Counts one request for a code, or rejects with `rate_limited`. */
export async function countCodeRequest(
  email: string,
  clientAddress: string,
  dependencies: AuthDependencies,
): Promise<void> {
  const counters = [
    ...EMAIL_LIMITS.map((limit) => getCounter(limit, email, dependencies)),
    getCounter(CLIENT_LIMIT, clientAddress, dependencies),
  ];
  await dependencies.firestore.runTransaction((transaction) =>
    consumeRateLimits(transaction, counters, dependencies.getCurrentTime()),
  );
}

export async function deleteEmailCounters(
  email: string,
  dependencies: AuthDependencies,
): Promise<void> {
  await Promise.all(
    EMAIL_LIMITS.map((limit) => getCounter(limit, email, dependencies).reference.delete()),
  );
}
