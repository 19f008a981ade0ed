import { useQuery } from '@tanstack/react-query';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { fileNameOf, type AttachedFile } from '../../db/attachments/files';
import { useDevice } from '../../hooks/useDevice';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { RenderResult } from './PdfRenderer';
import { ZoomableImage } from './ZoomableImage';

const PdfRenderer = lazy(() => import('./PdfRenderer'));

function useRendererInput(file: AttachedFile) {
  const { files } = useWorkspace();
  const { readBundledAsset } = useDevice();
  return useQuery({
    queryKey: ['pdfRendererInput', file.id],
    queryFn: async () => ({
      pdfBase64: await files.base64(fileNameOf(file)),
      decoderBase64: await readBundledAsset(jpeg2000Decoder),
    }),
    gcTime: 0,
  });
}

/** Displays one page at a time as an image, so that photos and PDFs share the zoom gestures. */
export function PdfViewer({ file }: { file: AttachedFile }) {
  const { t } = useTranslation();
  const { data: input, isError } = useRendererInput(file);
  const [pageNumber, setPageNumber] = useState(1);
  const [result, setResult] = useState<RenderResult>();
  const pageCount = result?.pageCount ?? 0;
  const imageUri = result?.pageNumber === pageNumber ? result.imageUri : undefined;
  const pageLabel = t('photos.page', { pageNumber, pageCount });

  return (
    <View className="flex-1">
      <View aria-hidden className="absolute h-0.5 w-0.5 overflow-hidden">
        {input && (
          <Suspense>
            <PdfRenderer {...input} pageNumber={pageNumber} onResult={async (value) => setResult(value)} />
          </Suspense>
        )}
      </View>
      {imageUri ? (
        <ZoomableImage key={pageNumber} uri={imageUri} label={pageLabel} />
      ) : (
        <View className="flex-1 justify-center p-4">
          {isError || imageUri === null ? (
            <ErrorBanner message={t('photos.pdfUnreadable')} />
          ) : (
            <Spinner tone="white" />
          )}
        </View>
      )}
      {pageCount > 1 && (
        <View className="flex-row items-center justify-center gap-4">
          <IconButton
            icon="chevron-left"
            tone="white"
            label={t('photos.previousPage')}
            isDisabled={pageNumber === 1}
            onPress={() => setPageNumber(pageNumber - 1)}
          />
          <AppText variant="label" tone="white">
            {pageLabel}
          </AppText>
          <IconButton
            icon="chevron-right"
            tone="white"
            label={t('photos.nextPage')}
            isDisabled={pageNumber === pageCount}
            onPress={() => setPageNumber(pageNumber + 1)}
          />
        </View>
      )}
    </View>
  );
}
