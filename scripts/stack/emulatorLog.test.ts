import { formatEmulatorLine } from './emulatorLog';

it('prints the output of a function', () => {
  expect(formatEmulatorLine('\u001b[90m> \u001b[39m Code: 123456')).toBe(
    '[functions] Code: 123456',
  );
});

it('prints an emulator error', () => {
  expect(formatEmulatorLine('⬢  functions: Failed to load function definition')).toBe(
    '[emulators] ⬢  functions: Failed to load function definition',
  );
});

it.each([
  'i  functions: Beginning execution of "us-central1-requestCode"',
  '>  {"severity":"DEBUG","message":"Callable request verification passed"}',
  '⚠  Unable to fetch the CLI MOTD and remote config.',
])('omits the routine line %s', (line) => {
  expect(formatEmulatorLine(line)).toBeNull();
});
