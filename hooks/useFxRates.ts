import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { FxState } from '@/stores/fxStore';
import { useUserStores } from './useUserStores';

export function useFxRates(): Pick<FxState, 'fxRates' | 'status'> {
  return useStore(
    useUserStores().fx,
    useShallow(({ fxRates, status }) => ({ fxRates, status })),
  );
}
