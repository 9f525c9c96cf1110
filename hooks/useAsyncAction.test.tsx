import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

function renderAction(action, onError) {
  return renderHook(() => useAsyncAction(action, onError)).result;
}

describe('useAsyncAction', () => {
  it('runs the action once for two calls in the same frame', async () => {
    const action = jest.fn().mockResolvedValue(undefined);
    const result = renderAction(action);

    await act(() => Promise.all([result.current.run('first'), result.current.run('second')]));

    expect(action.mock.calls).toEqual([['first']]);
  });

  it('is pending while the action is unsettled', () => {
    const result = renderAction(() => new Promise(() => undefined));

    act(() => void result.current.run());

    expect(result.current.isPending).toBe(true);
  });

  it('exposes a rejection as the error', async () => {
    const failure = new Error('Request failed');
    const result = renderAction(() => Promise.reject(failure));

    await act(() => result.current.run());

    expect(result.current).toMatchObject({ error: failure, isPending: false });
  });

  it('passes a rejection to onError', async () => {
    const failure = new Error('Request failed');
    const onError = jest.fn();
    const result = renderAction(() => Promise.reject(failure), onError);

    await act(() => result.current.run());

    expect(onError.mock.calls).toEqual([[failure]]);
  });

  it('clears the error when a retry succeeds', async () => {
    const action = jest
      .fn()
      .mockRejectedValueOnce(new Error('Request failed'))
      .mockResolvedValue(undefined);
    const result = renderAction(action);
    await act(() => result.current.run());

    await act(() => result.current.run());

    expect(result.current.error).toBeNull();
  });
});
