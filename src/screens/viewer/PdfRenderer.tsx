'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { renderPdfPage, type RenderRequest } from './renderPdfPage';

export interface RenderResult {
  pageNumber: number;
  /** 0 if the document cannot be opened. */
  pageCount: number;
  /** A JPEG data URI, or null if rendering failed. */
  imageUri: string | null;
}

interface PdfRendererProps extends RenderRequest {
  onResult: (result: RenderResult) => Promise<void>;
  dom?: DOMProps;
}

/** Runs in a hidden web view, because pdf.js requires a canvas. */
export default function PdfRenderer({ pdfBase64, decoderBase64, pageNumber, onResult }: PdfRendererProps) {
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    let isCancelled = false;
    void renderPdfPage({ pdfBase64, decoderBase64, pageNumber })
      .catch(() => ({ pageCount: 0, imageUri: null }))
      .then((page) => {
        if (!isCancelled) void reportResult({ ...page, pageNumber });
      });
    return () => {
      isCancelled = true;
    };
  }, [pdfBase64, decoderBase64, pageNumber]);

  return null;
}
