import { t } from 'i18next';

import { Refusal } from '../../domain/refusal';
import { Unreachable } from '../api/client';

const DISK_FULL = /ENOSPC|no space|enough space|disk is full|quota/i;

export function messageOf(error: unknown, otherwise: string = t('errors.unexpected')): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof Unreachable) return t('errors.unreachable');
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  return DISK_FULL.test(String(cause)) ? t('errors.diskFull') : otherwise;
}
