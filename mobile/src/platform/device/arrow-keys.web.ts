import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

export function useArrowKeys(onArrow: (direction: -1 | 1) => unknown) {
  const focused = useIsFocused();
  const onKey = useEffectEvent(({ key, altKey, metaKey, target }: KeyboardEvent) => {
    if (!focused || altKey || metaKey || target instanceof HTMLInputElement) return;
    if (key === 'ArrowLeft') onArrow(-1);
    if (key === 'ArrowRight') onArrow(1);
  });

  useEffect(() => {
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);
}
