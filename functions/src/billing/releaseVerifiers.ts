import { GoogleAuth } from 'google-auth-library';
import { requireVariable } from '../environment';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createPlayStoreVerifier } from './playStoreVerifier';
import type { StoreVerifiers } from './storeVerifier';

const PLAY_API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A lookup and an acknowledgement both fit in the callable's timeout. */
const PLAY_TIMEOUT_MS = 8_000;

function readAppAppleId(): number {
  const text = requireVariable('APP_STORE_APP_ID');
  if (!/^\d+$/.test(text)) throw new Error(`APP_STORE_APP_ID must be a number, received ${text}`);
  return Number(text);
}

/** Creates the verifiers of the real stores. Google Play is called as the functions' service account. */
export function createReleaseVerifiers(): StoreVerifiers {
  const applicationId = requireVariable('APPLICATION_ID');
  const productIds = requireVariable('PRO_PRODUCT_IDS')
    .split(',')
    .map((productId) => productId.trim());
  const googleAuth = new GoogleAuth({ scopes: PLAY_API_SCOPE });

  async function getAccessToken(): Promise<string> {
    const accessToken = await googleAuth.getAccessToken();
    if (!accessToken) throw new Error('GoogleAuth returned no access token');
    return accessToken;
  }

  return {
    app_store: createAppStoreVerifier({
      rootCertificate: APPLE_ROOT_CERTIFICATE,
      bundleId: applicationId,
      appAppleId: readAppAppleId(),
      productIds,
    }),
    play_store: createPlayStoreVerifier({
      baseUrl: PLAY_API_URL,
      packageName: applicationId,
      productIds,
      getAccessToken,
      getCurrentTime: () => new Date(),
      timeoutMs: PLAY_TIMEOUT_MS,
    }),
  };
}
