import { useEffect, useEffectEvent } from 'react';

export function useIncomingFiles(enabled: boolean, take: (files: File[]) => void) {
  const receive = useEffectEvent((event: Event, data: DataTransfer | null) => {
    if (!data?.files.length) return;
    event.preventDefault();
    take([...data.files]);
  });

  useEffect(() => {
    if (!enabled) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener(
      'paste',
      // Office programs copy text together with a picture of it.
      (event) =>
        event.clipboardData?.types.includes('text/rtf') || receive(event, event.clipboardData),
      { signal },
    );
    window.addEventListener('drop', (event) => receive(event, event.dataTransfer), { signal });
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [enabled]);
}
