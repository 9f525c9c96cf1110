import { createContext, useContext } from 'react';

export const LocaleContext = createContext('en-AU');

/** Returns the BCP 47 tag for numbers and dates. */
export function useLocale(): string {
  return useContext(LocaleContext);
}
