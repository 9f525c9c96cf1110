import { spawn } from 'node:child_process';
import { build } from 'esbuild';
import { getEmulatorEnvironment, startEmulators } from './stack/emulators';
import { FUNCTIONS_BUNDLES } from './stack/functionsBundle';
import { compileWebBundle, getPreviewUrl, startMetro } from './stack/metro';
import { assertPrerequisites, requireProgram } from './stack/prerequisites';
import { getPorts, LOOPBACK_HOST, PORT_OFFSETS, ROOT_DIRECTORY } from './stack/settings';
import { Supervisor } from './stack/Supervisor';

Supervisor.run(async (supervisor) => {
  const ports = getPorts(PORT_OFFSETS.test);
  await assertPrerequisites(LOOPBACK_HOST, ports);
  requireProgram('chromium');

  console.log('Starting the emulators and compiling the browser preview…');
  await build(FUNCTIONS_BUNDLES.dev);
  await startEmulators(supervisor, { host: LOOPBACK_HOST, ports });
  await startMetro(supervisor, { ports, isLan: false, isInteractive: false });
  await compileWebBundle(ports);

  const jestArguments = process.argv.slice(2);
  return supervisor.addProcess(
    spawn(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, ...getEmulatorEnvironment(ports), PREVIEW_URL: getPreviewUrl(ports) },
    }),
  );
});
