import { parseArgs } from 'node:util';
import { context } from 'esbuild';
import { startEmulators } from './stack/emulators';
import { FUNCTIONS_BUNDLES } from './stack/functionsBundle';
import { getPreviewUrl, startMetro } from './stack/metro';
import { assertPrerequisites } from './stack/prerequisites';
import { getPorts, LOOPBACK_HOST, PORT_OFFSETS } from './stack/settings';
import { Supervisor } from './stack/Supervisor';

const DATA_DIRECTORY = '.emulator-data';

function printInstructions(previewUrl: string, isLan: boolean): void {
  const phoneInstruction = isLan
    ? "scan Metro's QR code with Expo Go. Anyone on this network can reach the emulators."
    : 'restart with `npm run dev -- --lan`, then scan the QR code with Expo Go.';
  console.log(`
Squall is running.
  Browser: ${previewUrl}
  Phone:   ${phoneInstruction}
  Sign in with any email address. The code appears in this terminal.
  Ctrl-C stops everything and saves the data in ${DATA_DIRECTORY}/.
`);
}

Supervisor.run(async (supervisor) => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const isLan = values.lan;
  const host = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  const ports = getPorts(PORT_OFFSETS.dev);
  await assertPrerequisites(host, ports);

  console.log('Building the functions and starting the emulators…');
  const functionsBuild = await context(FUNCTIONS_BUNDLES.dev);
  await functionsBuild.rebuild();
  await functionsBuild.watch();
  await startEmulators(supervisor, {
    host,
    ports,
    dataDirectory: DATA_DIRECTORY,
    allowsRealServices: true,
  });
  await startMetro(supervisor, { ports, isLan, isInteractive: true });
  printInstructions(getPreviewUrl(ports), isLan);

  // The command runs until a signal arrives or a server exits.
  return new Promise(() => {});
});
