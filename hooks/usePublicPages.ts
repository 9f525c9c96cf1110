import { openURL } from 'expo-linking';
import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';

interface PublicPages {
  openTerms(): void;
  openPrivacy(): void;
}

export function usePublicPages(): PublicPages {
  const { publicBaseUrl } = useServices().config;
  const showErrorToast = useErrorToast();
  return {
    openTerms: () => void openURL(`${publicBaseUrl}/terms`).catch(showErrorToast),
    openPrivacy: () => void openURL(`${publicBaseUrl}/privacy`).catch(showErrorToast),
  };
}
