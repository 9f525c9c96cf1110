import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import type { Ports } from './settings';

const INSTALL_INSTRUCTIONS = {
  firebase: 'Install the Firebase CLI with `npm install --global firebase-tools`.',
  java: 'Install a Java runtime, which the Firestore emulator needs.',
  chromium: 'Install Chromium, which the browser tests need, or set CHROMIUM_PATH.',
};

/** Returns the path of a required program, from PATH. CHROMIUM_PATH overrides Chromium's. */
export function requireProgram(name: keyof typeof INSTALL_INSTRUCTIONS): string {
  const searchDirectories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const programPath =
    (name === 'chromium' && process.env.CHROMIUM_PATH) ||
    searchDirectories.map((directory) => path.join(directory, name)).find(existsSync);
  if (!programPath) {
    throw new Error(`\`${name}\` is not on PATH. ${INSTALL_INSTRUCTIONS[name]}`);
  }
  return programPath;
}

export function assertNodeVersion(version: string): void {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new Error(`Node 20.19 or newer is required, found ${version}.`);
  }
}

export function assertPortIsFree(name: string, host: string, port: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`)),
    );
    server.listen(port, host, () => server.close(() => resolve()));
  });
}

/** Checks everything that the emulators and Metro need, and throws for the first that is missing. */
export async function assertPrerequisites(host: string, ports: Ports): Promise<void> {
  assertNodeVersion(process.versions.node);
  requireProgram('firebase');
  requireProgram('java');
  for (const [name, port] of Object.entries(ports)) await assertPortIsFree(name, host, port);
}
