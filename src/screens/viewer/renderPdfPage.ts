// Importing the worker module makes pdf.js run on the calling thread instead of fetching a worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const LONG_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.9;

export interface RenderRequest {
  pdfBase64: string;
  /** The JPEG 2000 decoder's WebAssembly. It is passed in because the iOS web view cannot fetch bundled files. */
  decoderBase64: string;
  pageNumber: number;
}

export async function renderPdfPage({ pdfBase64, decoderBase64, pageNumber }: RenderRequest) {
  /** pdf.js falls back to its JavaScript decoders and to system fonts for every other resource. */
  class BinaryDataFactory {
    async fetch({ filename }: { filename: string }) {
      if (filename !== 'openjpeg.wasm')
        throw new Error(`pdf.js resource is not bundled: filename=${filename}`);
      return Uint8Array.from(atob(decoderBase64), (character) => character.charCodeAt(0));
    }
  }

  const loadingTask = getDocument({ data: atob(pdfBase64), useWorkerFetch: false, BinaryDataFactory });
  try {
    const pdf = await loadingTask.promise;
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: LONG_EDGE_PIXELS / Math.max(width, height) });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    // The display intent waits for animation frames, which a hidden web view may never get.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    return { pageCount: pdf.numPages, imageUri: canvas.toDataURL('image/jpeg', JPEG_QUALITY) };
  } finally {
    await loadingTask.destroy();
  }
}
