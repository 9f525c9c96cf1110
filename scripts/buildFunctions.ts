import { parseArgs } from 'node:util';
import { buildSync } from 'esbuild';
import { FUNCTIONS_BUNDLES } from './stack/functionsBundle';

const { values } = parseArgs({ options: { dev: { type: 'boolean' } } });

buildSync(values.dev ? FUNCTIONS_BUNDLES.dev : FUNCTIONS_BUNDLES.release);
