import { isBuiltin } from 'node:module';
import { build } from 'esbuild';
import functionsPackage from '@/functions/package.json';
import rootPackage from '@/package.json';
import { FUNCTIONS_BUNDLES } from './functionsBundle';

const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

it('lists every package that the release bundle imports in functions/package.json', async () => {
  const { metafile } = await build({ ...FUNCTIONS_BUNDLES.release, write: false, metafile: true });

  const packageNames = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => PACKAGE_NAME_PATTERN.exec(path)?.[0]);

  expect(Object.keys(functionsPackage.dependencies)).toEqual(expect.arrayContaining(packageNames));
}, 30_000);

it('deploys the package versions that the tests use', () => {
  expect({ ...rootPackage.dependencies, ...rootPackage.devDependencies }).toMatchObject(
    functionsPackage.dependencies,
  );
});
