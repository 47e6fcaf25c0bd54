import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so it goes to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
