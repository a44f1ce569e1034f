import { once } from 'node:events';
import { SECOND } from '@allone/domain/calendar';
import { startWorker } from '../start-worker';

const PATIENCE = 60 * SECOND;

export type PdfQuestion =
  | { ask: 'pageCount' }
  | { ask: 'allPagesLoad' }
  | { ask: 'render'; index: number; longSide: number };

/** Four bytes a pixel: red, green, blue and alpha. */
export interface Bitmap {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export type Pdf = ReturnType<typeof openPdf>;

/**
 * Reads a PDF in a thread of its own, so that a slow or hostile one stalls nothing, and all its
 * memory returns at `close`. Ask one thing at a time. After a failure, only close it.
 */
export function openPdf(bytes: Uint8Array) {
  const worker = startWorker('pdf', import.meta.url, { workerData: bytes });
  // Not a promise to race against, which would hold on to every answer until the end.
  let failure: Error | undefined;
  worker.on('error', (error) => (failure = error));

  async function ask<Answer>(question: PdfQuestion) {
    if (failure) throw failure;
    worker.postMessage(question);
    const signal = AbortSignal.timeout(PATIENCE);
    const [answer] = (await once(worker, 'message', { signal })) as [Answer];
    return answer;
  }

  return {
    pageCount: () => ask<number>({ ask: 'pageCount' }),
    allPagesLoad: () => ask<boolean>({ ask: 'allPagesLoad' }),
    /** Draws a page, counted from 0, with its longer side that many pixels. */
    render: (index: number, longSide: number) => ask<Bitmap>({ ask: 'render', index, longSide }),
    close: () => worker.terminate(),
  };
}
