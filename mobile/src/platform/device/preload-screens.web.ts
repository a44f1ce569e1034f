import { ctx as routes } from 'expo-router/_ctx';
import { useEffect } from 'react';

/** Leaves the first screen time to fetch and show its data. */
const START_AFTER_MS = 500;

/** Loads these files of `app/` in turn, so that the first tap on each need not wait for it. */
export function usePreloadedScreens(files: readonly string[]) {
  useEffect(() => {
    async function preload() {
      for (const file of files) await routes(`./${file}.tsx`);
    }
    // A screen that could not be loaded is asked for again when it is opened.
    const timer = setTimeout(() => void preload().catch(() => undefined), START_AFTER_MS);
    return () => clearTimeout(timer);
  }, [files]);
}
