import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getRootCollection } from '@/functions/src/collections';
import { loadFxRates } from '@/functions/src/fx/fxCache';
import type { FxFeed } from '@/functions/src/fx/fxFeed';
import { DEFAULT_MODES, modesSchema, type Modes } from '../controls/modes';

const CACHE_AGES_MS = { cached: 5 * HOUR_MS, stale: 3 * DAY_MS };

/** The emulator runs each function in its own process, so the modes are shared through Firestore. */
function getModesReference(): DocumentReference {
  return getFirestore().doc('devModes/current');
}

export async function readModes(): Promise<Modes> {
  return modesSchema.parse((await getModesReference().get()).data() ?? DEFAULT_MODES);
}

/** Wraps `fxFeed` so that it fails unless the `fx` mode is `fresh`. */
export function createSwitchableFxFeed(fxFeed: FxFeed): FxFeed {
  return {
    async fetchRates(): ReturnType<FxFeed['fetchRates']> {
      const { fx } = await readModes();
      if (fx !== 'fresh') throw new Error(`The fx mode is ${fx}`);
      return fxFeed.fetchRates();
    },
  };
}

async function resetFxCache(mode: Modes['fx'], fxFeed: FxFeed): Promise<void> {
  const firestore = getFirestore();
  await getRootCollection(firestore, 'fxCache').doc('USD').delete();
  if (mode === 'fresh' || mode === 'none') return;
  const fetchedAt = new Date(Date.now() - CACHE_AGES_MS[mode]);
  await loadFxRates({ firestore, fxFeed, getCurrentTime: () => fetchedAt });
}

/** Returns the callable behind the dev controls. */
export function createSetDevModes(fxFeed: FxFeed): unknown {
  return onCall(async ({ data }) => {
    const modes = modesSchema.parse(data);
    const previousModes = await readModes();
    await getModesReference().set(modes);
    if (modes.fx !== previousModes.fx) await resetFxCache(modes.fx, fxFeed);
  });
}
