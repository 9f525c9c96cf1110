import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_HOST, ROOT_DIRECTORY, type Ports } from './settings';
import type { Supervisor } from './Supervisor';

const POLL_INTERVAL_MS = 250;

type MetroOptions = {
  ports: Ports;
  isLan: boolean;
  /** Whether Metro watches files and owns the terminal, with its QR code and key commands. */
  isInteractive: boolean;
};

export function getPreviewUrl(ports: Ports): string {
  return `http://${LOOPBACK_HOST}:${ports.metro}`;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Metro on the dev entry point, and resolves when it accepts requests. */
export async function startMetro(supervisor: Supervisor, options: MetroOptions): Promise<void> {
  const { ports, isLan, isInteractive } = options;
  const child = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      ...['start', 'dev', '--port', String(ports.metro), isLan ? '--lan' : '--localhost'],
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        ...(isInteractive ? {} : { CI: '1' }),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // A lazy bundle's URL cannot address a module outside dev/.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Headless mode omits the QR code, the key commands and the React Native DevTools download.
        EXPO_UNSTABLE_HEADLESS: String(!(isInteractive && process.stdout.isTTY)),
        EXPO_UNSTABLE_BONJOUR: String(isLan),
        EXPO_PUBLIC_AUTH_EMULATOR_PORT: String(ports.auth),
        EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: String(ports.functions),
      },
    },
  );
  supervisor.addServer('Metro', child);
  while (!(await isResponding(`${getPreviewUrl(ports)}/status`))) await sleep(POLL_INTERVAL_MS);
}

/** Requests the web bundle once, so that its compilation counts against no test's timeout. */
export async function compileWebBundle(ports: Ports): Promise<void> {
  const previewUrl = getPreviewUrl(ports);
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${previewUrl} references no bundle.`);
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The web bundle failed to compile: ${body}`);
}
