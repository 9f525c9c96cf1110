import type { z } from 'zod';
import { authContracts } from './auth';
import { billingContracts } from './billing';
import { fxContracts } from './fx';
import { resultContracts } from './results';
import { scenarioContracts } from './scenarios';
import { sharingContracts } from './sharing';
import { syncContracts } from './sync';

interface Contract {
  input: z.ZodType;
  output: z.ZodType;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;

/** Every callable's input and output, declared once for the app and the functions. */
export const CONTRACTS = {
  ...authContracts,
  ...billingContracts,
  ...fxContracts,
  ...resultContracts,
  ...scenarioContracts,
  ...sharingContracts,
  ...syncContracts,
} satisfies Record<string, Contract>;

export type CallableName = keyof typeof CONTRACTS;
export type CallableInput<Name extends CallableName> = z.output<(typeof CONTRACTS)[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.output<
  (typeof CONTRACTS)[Name]['output']
>;

/** Returns how long the app waits for the callable's response. */
export function getCallTimeoutMs(name: CallableName): number {
  const contract: Contract = CONTRACTS[name];
  return contract.timeoutMs ?? DEFAULT_TIMEOUT_MS;
}
