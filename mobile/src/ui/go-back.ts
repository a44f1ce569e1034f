import { router, type Href } from 'expo-router';

/** Goes back, or to `fallback` when a link or a reload left nothing to go back to. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
