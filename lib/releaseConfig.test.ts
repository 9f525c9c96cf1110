import { readReleaseConfig } from './releaseConfig';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_BASE_URL: 'https://example.com/web',
  EXPO_PUBLIC_AI_PROVIDER_NAME: 'Example AI',
};

function readConfigWith(overrides = {}) {
  jest.replaceProperty(process, 'env', { ...process.env, ...VARIABLES, ...overrides });
  return readReleaseConfig();
}

afterEach(() => jest.restoreAllMocks());

it('reads every variable', () => {
  expect(readConfigWith()).toEqual({
    firebase: { apiKey: 'key', projectId: 'project' },
    app: {
      publicBaseUrl: 'https://example.com/web',
      aiProviderName: 'Example AI',
      appVersion: '1.2.3',
    },
  });
});

it.each(Object.keys(VARIABLES))('names %s when it is missing', (name) => {
  expect(() => readConfigWith({ [name]: undefined })).toThrow(name);
});

it('removes a trailing slash from the base URL', () => {
  const { app } = readConfigWith({ EXPO_PUBLIC_BASE_URL: 'https://example.com/web/' });

  expect(app.publicBaseUrl).toBe('https://example.com/web');
});
