import { readModelSettings } from './modelSettings';

const REQUIRED_VARIABLES = {
  MODEL_BASE_URL: 'http://127.0.0.1/v1',
  MODEL_NAME: 'name',
  MODEL_API_KEY: 'key',
};

function readSettingsFrom(variables: object) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...REQUIRED_VARIABLES, ...variables });
  return readModelSettings();
}

afterEach(() => jest.restoreAllMocks());

describe('readModelSettings', () => {
  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => readSettingsFrom({ [name]: '' })).toThrow(name);
  });

  it('reads the optional settings', () => {
    expect(
      readSettingsFrom({ MODEL_MAX_OUTPUT_TOKENS: '9000', MODEL_REASONING_EFFORT: 'low' }),
    ).toMatchObject({ maxOutputTokens: 9000, reasoningEffort: 'low' });
  });

  it('names a token limit that is not a positive integer', () => {
    expect(() => readSettingsFrom({ MODEL_MAX_OUTPUT_TOKENS: '4k' })).toThrow(
      'MODEL_MAX_OUTPUT_TOKENS must be a positive integer, received 4k',
    );
  });
});
