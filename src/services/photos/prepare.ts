import dayjs from 'dayjs';
import { compact } from 'es-toolkit';
import { t } from 'i18next';

import {
  FILE_SIZE_RULE,
  FILE_TYPE_RULE,
  hasPdfHeader,
  MAX_FILE_BYTES,
  PDF_HEADER_SEARCH_BYTES,
} from '../../../domain/attachment';
import { instant, type Position } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { invalid } from '../../../domain/refusal';
import { fileNameOf, type AttachedFile } from '../../db/attachments/files';
import type { FileStore } from '../../device/files';
import type { Imaging } from '../../device/imaging';
import type { PickedDocument, Picture } from '../../device/pickers';
import { formatStamp } from '../../utils/dates';
import { formatPosition } from '../../utils/position';
import { layOutStamp, PHOTO_QUALITIES, shrunkTo, type PhotoQuality, type StampLayout } from './layout';

const WORKING_QUALITY = 0.95;

export interface Stamp extends StampLayout {
  uri: string;
  lines: string[];
}

interface Darkroom {
  files: FileStore;
  imaging: Pick<Imaging, 'toJpeg'>;
  /** Draws the picture with its stamp, and gives the result's address. */
  draw: (stamp: Stamp) => Promise<string>;
  quality: PhotoQuality;
}

interface Subject extends Pick<AttachedFile, 'id' | 'kind'> {
  assetCode: string | undefined;
  position: Promise<Position | null>;
}

/** EXIF writes `2026:03:09 17:42:10`, in the time of the place where the picture was taken. */
function timeInMetadata({ exif }: Picture) {
  const written = String(exif?.DateTimeOriginal ?? exif?.DateTime);
  const time = dayjs(written.replace(/^(\d{4}):(\d\d):/, '$1-$2-'));
  return time.isValid() ? instant.safeParse(time.toISOString()).data : undefined;
}

/** Copies a file into the user's folder, leaving nothing behind if that or `check` fails. */
async function keep(
  files: FileStore,
  uri: string,
  file: Omit<AttachedFile, 'bytes'>,
  check?: (bytes: number) => Promise<void>,
) {
  try {
    const bytes = await files.keep(uri, fileNameOf(file));
    await check?.(bytes);
    return { ...file, bytes };
  } catch (error) {
    await files.remove(fileNameOf(file));
    throw error;
  }
}

/** Shrinks a picture and stamps it. Only the stamped one is ever stored. */
export async function preparePhoto(
  { files, imaging, draw, quality }: Darkroom,
  picture: Picture,
  subject: Subject,
) {
  const { longEdge, jpegQuality } = PHOTO_QUALITIES[quality];
  const takenAt = timeInMetadata(picture) ?? new Date().toISOString();
  const shrunk = await imaging.toJpeg(picture.uri, shrunkTo(longEdge), WORKING_QUALITY);
  const position = await subject.position;

  const lines = [
    [formatStamp(takenAt), subject.assetCode],
    [formatPosition(position) ?? t('photos.noGps'), picture.source === 'gallery' && t('photos.attached')],
  ].map((parts) => compact(parts).join('   '));
  const layout = layOutStamp(shrunk);
  // A captured view's size follows the screen's pixel ratio, so it ends with a resize.
  const stamped = await imaging.toJpeg(
    await draw({ ...layout, uri: shrunk.uri, lines }),
    () => layout.canvas,
    jpegQuality,
  );

  const { id, kind } = subject;
  return keep(files, stamped.uri, {
    id,
    kind,
    mime: 'image/jpeg',
    name: null,
    lat: null,
    lng: null,
    ...position,
    takenAt,
    watermarked: true,
  });
}

export async function preparePdf(files: FileStore, { uri, name, size = 0 }: PickedDocument, id: string) {
  if (size > MAX_FILE_BYTES) throw invalid(FILE_SIZE_RULE);
  const file = {
    id,
    kind: 'document',
    mime: 'application/pdf',
    lat: null,
    lng: null,
    watermarked: false,
  } as const;
  const described = {
    ...file,
    name: name.slice(0, LIMITS.fileNameLength),
    takenAt: new Date().toISOString(),
  };
  return keep(files, uri, described, async (bytes) => {
    if (bytes > MAX_FILE_BYTES) throw invalid(FILE_SIZE_RULE);
    const base64 = await files.base64(fileNameOf(file));
    if (!hasPdfHeader(atob(base64.slice(0, PDF_HEADER_SEARCH_BYTES)))) throw invalid(FILE_TYPE_RULE);
  });
}
