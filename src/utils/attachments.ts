import { t } from 'i18next';

import type { AttachedFile } from '../db/attachments/files';

export const getAttachmentTitle = (file: AttachedFile) => file.name ?? t(`photos.kinds.${file.kind}`);
