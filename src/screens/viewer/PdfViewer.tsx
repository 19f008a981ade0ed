import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import type { AttachedFile } from '../../db/attachments/files';
import { useFileBase64 } from '../../hooks/useAttachments';
import type { RenderResult } from './PdfRenderer';
import { ZoomableImage } from './ZoomableImage';

const PdfRenderer = lazy(() => import('./PdfRenderer'));

/** Displays one page at a time as an image, so that photos and PDFs share the zoom gestures. */
export function PdfViewer({ file }: { file: AttachedFile }) {
  const { t } = useTranslation();
  const { data: base64, isError } = useFileBase64(file);
  const [pageNumber, setPageNumber] = useState(1);
  const [result, setResult] = useState<RenderResult>();
  const pageCount = result?.pageCount ?? 0;
  const imageUri = result?.pageNumber === pageNumber ? result.imageUri : undefined;
  const pageLabel = t('photos.page', { pageNumber, pageCount });

  return (
    <View className="flex-1">
      <View aria-hidden className="absolute h-0.5 w-0.5 overflow-hidden">
        {base64 && (
          <Suspense>
            <PdfRenderer
              base64={base64}
              pageNumber={pageNumber}
              onResult={async (value) => setResult(value)}
            />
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
