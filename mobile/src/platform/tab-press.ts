import { useEffect, useEffectEvent } from 'react';

import { createListeners } from './listeners';

const listeners = createListeners<(path: string) => void>();

export function tellTabPressedAgain(path: string) {
  for (const listener of listeners.all()) listener(path);
}

/** Runs when the tab with that path is pressed while its screen is showing. */
export function useTabPressedAgain(path: string, react: () => void) {
  const onPress = useEffectEvent((pressed: string) => pressed === path && react());
  useEffect(() => listeners.add((pressed) => onPress(pressed)), []);
}
