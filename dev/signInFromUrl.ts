import { Platform } from 'react-native';
import type { Session } from '@/lib/services';

/** Signs the browser preview in with the custom token in `?token=`, and removes the parameter. */
export async function signInFromUrl(session: Session): Promise<void> {
  if (Platform.OS !== 'web') return;
  const url = new URL(window.location.href);
  const customToken = url.searchParams.get('token');
  if (!customToken) return;
  url.searchParams.delete('token');
  window.history.replaceState(null, '', url);
  await session.signIn(customToken);
}
