import type { CallableName } from '@/domain/api/contracts';
import type { Api, AppServices } from '@/lib/services';

/** Returns a callable's response. `callServer` sends the intercepted request to the emulators. */
type Interceptor = (callServer: () => Promise<unknown>) => unknown;

/** Returns a `services` option of `renderApp` that replaces the named callables. */
export function interceptCallables(interceptors: Partial<Record<CallableName, Interceptor>>) {
  return ({ api }: AppServices): { api: Api } => ({
    api: {
      async call(name, input) {
        const callServer = () => api.call(name, input);
        const intercept = interceptors[name];
        return intercept ? (intercept(callServer) as never) : callServer();
      },
    },
  });
}
