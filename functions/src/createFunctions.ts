import { onInit } from 'firebase-functions/core';
import { onCall, onRequest, type CallableRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { getCallTimeoutMs } from '@/domain/api/contracts';
import {
  handleAppStoreRequest,
  handleStoreNotification,
  PLAY_NOTIFICATION_TOPIC,
} from './billing/notifications';
import type { Caller } from './callable';
import { CALLABLES } from './callables';
import type { FunctionDependencies } from './dependencies';
import { convertToHttpsError } from './httpsError';
import { handleWebRequest } from './web/handleWebRequest';

/** Lets a function finish its work after the app has stopped waiting for it. */
const TIMEOUT_MARGIN_SECONDS = 10;

function getCaller({ auth, rawRequest }: CallableRequest): Caller {
  // Cloud Run appends the real peer address; the client controls the earlier entries.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    userId: auth?.uid ?? null,
    clientAddress: forwardedAddress ?? rawRequest.socket.remoteAddress ?? 'unknown',
  };
}

/**
 * Returns every Cloud Function by name. `createDependencies` runs once for each instance, and not
 * during deployment, when secrets cannot be read.
 */
export function createFunctions(
  createDependencies: () => FunctionDependencies,
): Record<string, unknown> {
  let dependencies: FunctionDependencies;
  onInit(() => {
    dependencies = createDependencies();
  });

  const callableFunctions = CALLABLES.map(({ name, invoke }) => [
    name,
    onCall({ timeoutSeconds: getCallTimeoutMs(name) / 1000 + TIMEOUT_MARGIN_SECONDS }, (request) =>
      invoke(request.data, getCaller(request), dependencies).catch((error: unknown) => {
        throw convertToHttpsError(error);
      }),
    ),
  ]);

  return {
    ...Object.fromEntries(callableFunctions),
    appStoreNotifications: onRequest(async (request, response) => {
      response.sendStatus(await handleAppStoreRequest(request.body, dependencies));
    }),
    playNotifications: onMessagePublished(
      { topic: PLAY_NOTIFICATION_TOPIC, retry: true },
      (event) => handleStoreNotification('play_store', event.data.message.json, dependencies),
    ),
    web: onRequest((request, response) => handleWebRequest(request, response, dependencies)),
  };
}
