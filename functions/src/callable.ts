import { z } from 'zod';
import type { UserRecord } from '@/domain/account/account';
import {
  CONTRACTS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@/domain/api/contracts';
import { AppError } from '@/domain/errors';
import { getUserReference } from './collections';
import type { FunctionDependencies } from './dependencies';
import { parseActiveUser } from './users';

export interface Caller {
  /** From the verified ID token; null when the request has none. */
  userId: string | null;
  clientAddress: string;
}

export interface Callable {
  name: CallableName;
  invoke(data: unknown, caller: Caller, dependencies: FunctionDependencies): Promise<unknown>;
}

export interface PublicContext extends FunctionDependencies {
  caller: Caller;
}

export interface UserContext extends FunctionDependencies {
  user: UserRecord;
}

type Handler<Name extends CallableName, Context> = (
  input: CallableInput<Name>,
  context: Context,
) => Promise<CallableOutput<Name>>;

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const parsed = CONTRACTS[name].input.safeParse(data);
  if (!parsed.success) {
    throw new AppError('invalid_input', `Invalid ${name} input: ${z.prettifyError(parsed.error)}`);
  }
  return parsed.data as CallableInput<Name>;
}

/** Parsing strips every key that the contract does not declare. */
function parseOutput(name: CallableName, output: unknown): unknown {
  return CONTRACTS[name].output.parse(output);
}

function requireUserId({ userId }: Caller): string {
  if (userId === null) throw new AppError('unauthenticated', 'The request has no ID token');
  return userId;
}

/** Refuses a call that the app made for `userId` and sent with another user's ID token. */
export function assertIsCaller(userId: string, callerId: string | null): void {
  if (userId !== callerId) {
    throw new AppError('unauthenticated', `userId ${userId} is not the user of the ID token`);
  }
}

/** Defines a callable that needs no user record. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, PublicContext>,
): Callable {
  return {
    name,
    invoke: async (data, caller, dependencies) =>
      parseOutput(name, await handler(parseInput(name, data), { ...dependencies, caller })),
  };
}

/** Defines a callable that authenticates, requires an active user record, then parses its input. */
export function defineUserCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, UserContext>,
): Callable {
  return {
    name,
    async invoke(data, caller, dependencies): Promise<unknown> {
      const userReference = getUserReference(dependencies.firestore, requireUserId(caller));
      const user = parseActiveUser(await userReference.get());
      return parseOutput(name, await handler(parseInput(name, data), { ...dependencies, user }));
    },
  };
}
