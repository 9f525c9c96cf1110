import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DEV_PROJECT_ID } from '@/dev/project';
import baseConfig from '@/firebase.dev.json';
import { formatEmulatorLine } from './emulatorLog';
import { LOOPBACK_HOST, ROOT_DIRECTORY, type Ports } from './settings';
import type { Supervisor } from './Supervisor';

type EmulatorOptions = {
  /** The address on which Auth and Functions listen. The others stay on loopback. */
  host: string;
  ports: Ports;
  /** The directory that keeps the data between runs. Without it, the data is discarded. */
  dataDirectory?: string;
  /** Lets the dev functions use the real services that the environment configures. */
  allowsRealServices?: boolean;
};

/** An empty value selects the stand-in, so tests never reach a developer's real services. */
const STAND_IN_ENVIRONMENT = { MODEL_BASE_URL: '', SMTP_URL: '', FX_FEED_URL: '' };

/** The CLI takes addresses only from its configuration file, which must be in the project root. */
function writeConfig({ host, ports }: EmulatorOptions): string {
  const emulators = {
    ...baseConfig.emulators,
    auth: { host, port: ports.auth },
    functions: { host, port: ports.functions },
    firestore: {
      host: LOOPBACK_HOST,
      port: ports.firestore,
      websocketPort: ports.firestoreWebsocket,
    },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
  };
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${ports.hub}.local.json`);
  writeFileSync(configPath, JSON.stringify({ ...baseConfig, emulators }));
  return configPath;
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they accept requests. */
export function startEmulators(supervisor: Supervisor, options: EmulatorOptions): Promise<void> {
  const configPath = writeConfig(options);
  // The CLI finds a project's running emulators through one file in the temporary directory. With
  // a shared directory, a test run would delete that file and the dev data would not be exported.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'squall-'));
  supervisor.addCleanup(() => {
    rmSync(configPath, { force: true });
    rmSync(temporaryDirectory, { recursive: true, force: true });
  });

  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${configPath}`,
      ...(options.dataDirectory ? [`--import=${options.dataDirectory}`, '--export-on-exit'] : []),
    ],
    {
      cwd: ROOT_DIRECTORY,
      // A second SIGINT makes the CLI skip the export, so the terminal's Ctrl-C must not reach it.
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...(options.allowsRealServices ? {} : STAND_IN_ENVIRONMENT),
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
      },
    },
  );
  supervisor.addServer('The Firebase CLI', child);

  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const text = formatEmulatorLine(line);
      if (text) console.log(text);
      if (line.includes('All emulators ready')) resolve();
      if (line.includes('Failed to load function definition')) {
        reject(new Error('The functions failed to load. See firebase-debug.log.'));
      }
    });
  });
}

/** The variables through which the Admin SDK, tests and benchmarks find the emulators. */
export function getEmulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
