import { useCallback, useState } from 'react';
import type { PriceDrafts } from '@/domain/portfolio/priceUpdate';

interface PriceDraftState {
  drafts: PriceDrafts;
  hasDrafts: boolean;
  getDraft: (holdingId: string) => string | undefined;
  setDraft: (holdingId: string, text: string) => void;
}

/** Collects typed prices in a mutable map, so that only the first keystroke renders the caller. */
export function usePriceDrafts(): PriceDraftState {
  const [drafts] = useState(() => new Map<string, string>());
  const [hasDrafts, setHasDrafts] = useState(false);
  const getDraft = useCallback((holdingId: string) => drafts.get(holdingId), [drafts]);
  const setDraft = useCallback(
    (holdingId: string, text: string): void => {
      drafts.set(holdingId, text);
      setHasDrafts(true);
    },
    [drafts],
  );
  return { drafts, hasDrafts, getDraft, setDraft };
}
