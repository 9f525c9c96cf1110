import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';

const DEV_PORTS = {
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
};

export type Ports = typeof DEV_PORTS;

/** Each command has its own ports, so that all three can run at the same time. */
export const PORT_OFFSETS = { dev: 0, test: 10_000, bench: 20_000 };

export function getPorts(portOffset: number): Ports {
  const entries = Object.entries(DEV_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries) as Ports;
}
