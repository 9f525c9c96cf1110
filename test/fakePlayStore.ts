import { randomUUID } from 'node:crypto';
import { createPlayStoreVerifier } from '@/functions/src/billing/playStoreVerifier';
import { startLoopbackServer } from './support/loopbackServer';

const ACCESS_TOKEN = 'test-access-token';
const LOOKUP_PATTERN =
  /^GET \/applications\/app\.squall\/purchases\/subscriptionsv2\/tokens\/([^/]+)$/;
const ACKNOWLEDGE_PATTERN =
  /^POST \/applications\/app\.squall\/purchases\/subscriptions\/pro\/tokens\/([^/]+):acknowledge$/;

interface FakeSubscription extends Record<string, unknown> {
  /** Responds to lookups with this status instead of the subscription. */
  lookupStatus?: number;
  acknowledgeStatus?: number;
}

export function buildLineItems(expiryTime: string, productId = 'pro') {
  return [{ productId, expiryTime }];
}

/** Serves the two Android Publisher endpoints on a loopback port, with a verifier that calls them. */
export async function startFakePlayStore(getCurrentTime: () => Date) {
  const subscriptions = new Map<string, FakeSubscription>();
  const acknowledgedTokens: string[] = [];

  function updateSubscription(token: string, fields: FakeSubscription) {
    subscriptions.set(token, { ...subscriptions.get(token), ...fields });
  }

  function handleRequest(requestLine: string): { status: number; body?: object } {
    const match = LOOKUP_PATTERN.exec(requestLine) ?? ACKNOWLEDGE_PATTERN.exec(requestLine);
    const token = decodeURIComponent(match?.[1] ?? '');
    const subscription = subscriptions.get(token);
    if (!subscription) return { status: 404 };
    if (requestLine.startsWith('GET')) {
      return { status: subscription.lookupStatus ?? 200, body: subscription };
    }
    if (subscription.acknowledgeStatus) return { status: subscription.acknowledgeStatus };
    acknowledgedTokens.push(token);
    updateSubscription(token, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
    return { status: 204 };
  }

  const { url, close } = await startLoopbackServer((request, response) => {
    const isAuthorised = request.headers.authorization === `Bearer ${ACCESS_TOKEN}`;
    const { status, body } = isAuthorised
      ? handleRequest(`${request.method} ${request.url}`)
      : { status: 401, body: {} };
    response.writeHead(status).end(JSON.stringify(body));
  });

  return {
    close,
    updateSubscription,

    /** Adds an unacknowledged subscription that expires on 1 February 2027, and returns its token. */
    addSubscription(buyerId: string | null, overrides: FakeSubscription = {}) {
      const token = `${randomUUID()}/with?reserved#characters`;
      updateSubscription(token, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: buyerId ? { obfuscatedExternalAccountId: buyerId } : undefined,
        lineItems: buildLineItems('2027-02-01T00:00:00Z'),
        ...overrides,
      });
      return token;
    },

    countAcknowledgements: (token: string) =>
      acknowledgedTokens.filter((acknowledgedToken) => acknowledgedToken === token).length,

    verifier: createPlayStoreVerifier({
      baseUrl: url,
      packageName: 'app.squall',
      productIds: ['pro'],
      getAccessToken: async () => ACCESS_TOKEN,
      getCurrentTime,
      timeoutMs: 30_000,
    }),
  };
}
