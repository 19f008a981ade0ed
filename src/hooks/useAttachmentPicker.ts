import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';

import type { Position } from '../../domain/fields';
import type { AttachedFile } from '../db/attachments/files';
import type { Picture } from '../device/pickers';
import { preparePdf, preparePhoto } from '../services/photos/prepare';
import { drawStamp, usePhotoWork } from '../store/photoWork';
import { useSettings } from '../store/settings';
import { messageOf } from '../utils/errors';
import { useDevice } from './useDevice';
import { useWorkspace } from './useWorkspace';

type AttachmentKind = AttachedFile['kind'];

interface AttachmentPickerOptions {
  assetCode: string | undefined;
  getPosition: () => Promise<Position | null>;
  onFileReady: (file: AttachedFile) => void;
}

export type AttachmentPicker = ReturnType<typeof useAttachmentPicker>;

/** Picks photos and PDFs for a form and processes them asynchronously, so the form stays editable. */
export function useAttachmentPicker({ assetCode, getPosition, onFileReady }: AttachmentPickerOptions) {
  const navigation = useNavigation();
  const { pickers, imaging } = useDevice();
  const { files } = useWorkspace();
  const [pendingTasks] = useState(() => new Map<Promise<void>, AttachmentKind>());
  const [pendingKinds, setPendingKinds] = useState<AttachmentKind[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const handleError = (error: unknown) => setErrorMessage(messageOf(error, t('photos.unreadable')));

  async function trackTask(kind: AttachmentKind, filePromise: Promise<AttachedFile>) {
    const task = filePromise.then(onFileReady);
    pendingTasks.set(task, kind);
    setPendingKinds([...pendingTasks.values()]);
    setErrorMessage(null);
    await task.catch(handleError);
    pendingTasks.delete(task);
    setPendingKinds([...pendingTasks.values()]);
  }

  function processPicture(kind: AttachmentKind, picture: Picture) {
    const dependencies = { files, imaging, draw: drawStamp, quality: useSettings.getState().photoQuality };
    void trackTask(
      kind,
      preparePhoto(dependencies, picture, { id: randomUUID(), kind, assetCode, position: getPosition() }),
    );
  }

  return {
    pendingKinds,
    errorMessage,
    openCamera(kind: AttachmentKind) {
      usePhotoWork.setState({ onPicture: (picture) => processPicture(kind, picture) });
      navigation.navigate('Camera', { kind });
    },
    async openGallery(kind: AttachmentKind) {
      const picture = await pickers.picture().catch(handleError);
      if (picture) processPicture(kind, picture);
    },
    async openPdfPicker() {
      const pdf = await pickers.pdf().catch(handleError);
      if (pdf) await trackTask('document', preparePdf(files, pdf, randomUUID()));
    },
    /** Resolves to true once every pending file is ready, or to false if one failed. */
    async waitForPendingFiles() {
      const results = await Promise.allSettled(pendingTasks.keys());
      return results.every((result) => result.status === 'fulfilled');
    },
  };
}
