import { openURL } from 'expo-linking';
import { useServices } from './useServices';

interface PublicPages {
  openTerms(): void;
  openPrivacy(): void;
}

export function usePublicPages(): PublicPages {
  const { publicBaseUrl } = useServices().config;
  return {
    openTerms: () => void openURL(`${publicBaseUrl}/terms`),
    openPrivacy: () => void openURL(`${publicBaseUrl}/privacy`),
  };
}
