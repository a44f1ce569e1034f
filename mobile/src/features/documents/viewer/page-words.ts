import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** `getTextContent` throws in Safari and in an iPhone's web view, which cannot iterate a stream. */
export async function wordsOn(page: PDFPageProxy): Promise<string> {
  const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
  const words: string[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    words.push(...chunk.value.items.map((item) => ('str' in item ? item.str : '')));
  }
  return words.join(' ');
}
