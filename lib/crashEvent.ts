import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/**
 * Sentry parses every line of `error.stack`, so a line of a multi-line message can become a frame.
 * A real frame has a column number or, in native code, a platform.
 */
function isCodeFrame({ colno, platform }: StackFrame): boolean {
  return colno !== undefined || platform !== undefined;
}

/** Omits `value`, the error's message, which can quote any input. The frames locate the error. */
function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  return { type, mechanism, stacktrace: { frames: stacktrace?.frames?.filter(isCodeFrame) } };
}

/**
 * Copies the fields of a Sentry event that describe only the code and the device. Messages,
 * breadcrumbs, URLs and extra data can hold an email address, a scenario, a holding or a share token.
 */
export function redactCrashEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os, react_native_context } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, device, os, react_native_context },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}
