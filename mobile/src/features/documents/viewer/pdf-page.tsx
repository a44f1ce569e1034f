import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { wordsOn } from './page-words';

const A4 = 210 / 297;
/** iOS leaves a larger canvas blank. */
const MOST_PIXELS = 16_000_000;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  number: number;
  pixelWidth: number;
  scroller: HTMLElement;
  onFail: () => Promise<void>;
}

/** One page. It holds pixels only while it is near the screen, so a long file takes little memory. */
export function PdfPage({ pdf, number, pixelWidth, scroller, onFail }: PdfPageProps) {
  const frame = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(A4);
  const [words, setWords] = useState<string>();
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setNear(entries.at(-1)?.isIntersecting ?? false),
      { root: scroller, rootMargin: '100% 0px' },
    );
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, [scroller]);

  useEffect(() => {
    if (!near || pixelWidth === 0) return;
    const canvas = document.createElement('canvas');
    let drawing: RenderTask | undefined;
    let wanted = true;

    async function draw() {
      const page = await pdf.getPage(number);
      if (!wanted || !frame.current) return;
      const { width, height } = page.getViewport({ scale: 1 });
      const scale = Math.min(pixelWidth / width, Math.sqrt(MOST_PIXELS / (width * height)));
      canvas.width = Math.round(width * scale);
      canvas.height = Math.round(height * scale);
      canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
      setAspectRatio(width / height);
      frame.current.append(canvas);

      drawing = page.render({ canvas, viewport: page.getViewport({ scale }) });
      await drawing.promise;
      setWords(await wordsOn(page));
    }

    draw().catch(() => {
      if (wanted) void fail();
    });
    return () => {
      wanted = false;
      drawing?.cancel();
      canvas.remove();
    };
  }, [pdf, number, pixelWidth, near]);

  return (
    <div
      ref={frame}
      role="img"
      aria-label={`${number} / ${pdf.numPages}. ${words ?? ''}`}
      style={{ position: 'relative', aspectRatio, background: 'white' }}
    />
  );
}
