import { openURL } from 'expo-linking';
import { useFxRates } from '../useFxRates';
import { useOnlineAction } from '../useOnlineAction';
import { useUserStores } from '../useUserStores';

type FxNoticeState = ReturnType<typeof useFxRates> & {
  now: Date;
  onRetry: () => void;
  onOpenUrl: (url: string) => void;
};

/** Returns the props of `FxNotice` and `FxFootnote`, except `portfolios`. */
export function useFxNotice(): FxNoticeState {
  const { fx, sync } = useUserStores();
  return {
    ...useFxRates(),
    now: sync.getState().getServerTime(),
    onRetry: useOnlineAction(() => void fx.getState().refresh()),
    onOpenUrl: (url) => void openURL(url),
  };
}
