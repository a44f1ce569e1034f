'use dom';

import type { DOMProps } from 'expo/dom';
import { range } from 'es-toolkit';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { WorkerMessageHandler } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useState } from 'react';

import { PdfPage } from './pdf-page';
import { SupportFiles } from './support-files';
import { usePixelWidth } from './use-pixel-width';

// A phone's web view cannot start a worker from the app's files, so pdf.js runs it in place.
Object.assign(globalThis, { pdfjsWorker: { WorkerMessageHandler } });

interface PdfPagesProps {
  url: string;
  /** 1 fits a page to the width. */
  zoom: number;
  onLoad: () => Promise<void>;
  onFail: () => Promise<void>;
  dom?: DOMProps;
}

/** A PDF's pages, one below another. On a phone this is the content of a web view. */
export default function PdfPages({ url, zoom, onLoad, onFail }: PdfPagesProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const pixelWidth = usePixelWidth(scroller) * zoom;
  const report = useEffectEvent((loaded: boolean) => (loaded ? onLoad() : onFail()));

  useEffect(() => {
    // The link expires within minutes, so the file is read whole and not as pages are reached.
    const task = getDocument({ url, disableRange: true, BinaryDataFactory: SupportFiles });
    task.promise.then(
      (loaded) => {
        setPdf(loaded);
        void report(true);
      },
      () => {
        if (!task.destroyed) void report(false);
      },
    );
    return () => void task.destroy();
  }, [url]);

  return (
    <div
      ref={setScroller}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      <div style={{ display: 'grid', gap: 8, width: `${zoom * 100}%` }}>
        {pdf &&
          scroller &&
          range(1, pdf.numPages + 1).map((number) => (
            <PdfPage key={number} {...{ pdf, number, pixelWidth, scroller, onFail }} />
          ))}
      </div>
    </div>
  );
}
