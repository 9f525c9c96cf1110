import { stripVTControlCharacters } from 'node:util';

const FUNCTION_OUTPUT_PREFIX = '>  ';
const PROBLEM_PATTERN = /^(⚠|⬢|!|\w*Error\b)/;
const ROUTINE_MESSAGES = [
  'Callable request verification passed',
  'Unable to fetch the CLI MOTD',
  'Env variable override detected',
  'The Emulator UI is not starting',
  'You are not currently authenticated',
  "doesn't match your global version",
  'outdated version of firebase-functions',
  'will drop support for Java version',
  'has exited upon receiving signal: SIGINT',
];

/** Returns the text to print for a line of emulator output, or null when the line is routine. */
export function formatEmulatorLine(rawLine: string): string | null {
  const line = stripVTControlCharacters(rawLine);
  if (ROUTINE_MESSAGES.some((message) => line.includes(message))) return null;
  if (line.startsWith(FUNCTION_OUTPUT_PREFIX)) {
    return `[functions] ${line.slice(FUNCTION_OUTPUT_PREFIX.length)}`;
  }
  return PROBLEM_PATTERN.test(line) ? `[emulators] ${line}` : null;
}
