/** The top-level directories that each layer of release code may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'stores', 'lib', 'domain', 'constants'],
  components: ['domain', 'constants'],
  hooks: ['stores', 'lib', 'domain', 'constants'],
  stores: ['lib', 'domain'],
  lib: ['domain', 'constants'],
  constants: ['domain'],
  domain: [],
  functions: ['domain'],
};

/** Modules that a layer may import although their directory is not allowed. */
const ALLOWED_MODULES = {
  // The HTML pages share the app's look. Both files are plain data.
  domain: { constants: ['colors.ts', 'logo.ts'] },
  components: { lib: ['haptics.ts'], hooks: ['useAsyncAction.ts', 'useLocale.ts'] },
};

const LAYERS = Object.keys(ALLOWED_IMPORTS);
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const layerZones = LAYERS.flatMap((layer) =>
  LAYERS.filter((source) => source !== layer && !ALLOWED_IMPORTS[layer].includes(source)).map(
    (source) => ({
      target: layer,
      from: source,
      except: ALLOWED_MODULES[layer]?.[source] ?? [],
      message: `${layer}/ must not import ${source}/.`,
    }),
  ),
);

const releaseZone = {
  target: [...LAYERS, 'index.tsx', 'AppRoot.tsx', 'AppProviders.tsx'],
  from: DEVELOPMENT_DIRECTORIES,
  message: 'Release code must not import development code.',
};

module.exports = [
  { rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }] } },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|@?(react|expo|firebase|sentry)|zustand)',
              message: 'domain/ is shared by the app and the functions and imports no platform.',
            },
          ],
        },
      ],
    },
  },
];
