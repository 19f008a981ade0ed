// Importing the worker module makes pdf.js run on the calling thread instead of fetching a worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import axios from 'axios';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import jbig2DecoderUrl from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000DecoderUrl from 'pdfjs-dist/wasm/openjpeg.wasm';

const LONG_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.9;

const DECODER_URLS: Record<string, string | undefined> = {
  'jbig2.wasm': jbig2DecoderUrl,
  'openjpeg.wasm': jpeg2000DecoderUrl,
};

/** Gives pdf.js the bundled image decoders that scanned documents require. */
class BundledDataFactory {
  async fetch({ filename }: { filename: string }) {
    const url = DECODER_URLS[filename];
    if (!url) throw new Error(`pdf.js resource is not bundled: filename=${filename}`);
    // XMLHttpRequest, which axios uses, can read the web view's file: URLs. fetch cannot.
    const response = await axios.get<ArrayBuffer>(url, { responseType: 'arraybuffer' });
    return new Uint8Array(response.data);
  }
}

export async function renderPdfPage(base64: string, pageNumber: number) {
  const loadingTask = getDocument({
    data: atob(base64),
    useWorkerFetch: false,
    BinaryDataFactory: BundledDataFactory,
  });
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
