import { createContext } from 'react';
import type { View } from 'react-native';

/** Keeps `field` in view until the returned function is called. */
export type KeepInView = (field: View) => () => void;

/** Provided by `FormScrollView`. Null where no enclosing view scrolls. */
export const KeepInViewContext = createContext<KeepInView | null>(null);
