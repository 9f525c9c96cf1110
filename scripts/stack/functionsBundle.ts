import type { BuildOptions } from 'esbuild';
import { ROOT_DIRECTORY } from './settings';

// The Firebase CLI uploads only the functions directory, so domain/ is bundled into the entry
// point. Packages stay external and are listed in functions/package.json.
const SHARED_OPTIONS: BuildOptions = {
  absWorkingDir: ROOT_DIRECTORY,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
};

export const FUNCTIONS_BUNDLES = {
  release: {
    ...SHARED_OPTIONS,
    entryPoints: ['functions/src/index.ts'],
    outfile: 'functions/lib/index.js',
  },
  dev: {
    ...SHARED_OPTIONS,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
  },
} satisfies Record<string, BuildOptions>;
