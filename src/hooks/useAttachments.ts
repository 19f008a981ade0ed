import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { EXTENSION } from '../../domain/attachment';
import { type AttachedFile, type FileSize } from '../db/attachments/files';
import { showError, showToast } from '../store/prompts';
import { useIsOffline } from '../store/syncStatus';
import { fileStamp } from '../utils/dates';
import { useDevice } from './useDevice';
import { useChange, useWorkspace } from './useWorkspace';

export const isPdf = (file: AttachedFile) => file.mime === 'application/pdf';

/** The file's address on this phone, downloading it first if need be. It is tried again when the signal returns. */
export function useFileUri(file: AttachedFile, size: FileSize) {
  const { cache } = useWorkspace();
  return useQuery({
    queryKey: ['file', file.id, size, useIsOffline()],
    queryFn: () => cache.load(file, size),
    placeholderData: (previous, query) => (query?.queryKey[1] === file.id ? previous : undefined),
    enabled: size === 'full' || !isPdf(file),
    gcTime: 0,
  });
}

/** Its `data` is the gallery permission, when that was refused. */
export function useSaveToDevice(file: AttachedFile) {
  const { outlets } = useDevice();
  return useMutation({
    async mutationFn(uri: string) {
      const name = `brimlog-${file.kind}-${fileStamp()}.${EXTENSION[file.mime]}`;
      const permission = isPdf(file) ? null : await outlets.savePicture(uri, name);
      const saved = permission?.granted ?? (await outlets.savePdf(uri, name));
      if (saved) showToast(t('photos.saved'));
      return saved ? null : permission;
    },
    onError: showError,
  });
}

export const useRemoveAttachment = (onSuccess: () => void) =>
  useChange(({ repo }, id: string) => repo.attachments.remove(id), { onSuccess });
