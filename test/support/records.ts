import { randomUUID } from 'node:crypto';

import type { Session } from '../../domain/account';
import type { AssetInput } from '../../domain/asset';
import type { EntryContent } from '../../domain/entry';

export const buildEmailAddress = () => `${randomUUID()}@brimlog.test`;

export const formatTimeAgo = (ageMs: number) => new Date(Date.now() - ageMs).toISOString();

export function buildAsset(overrides: Partial<AssetInput> = {}): AssetInput {
  return {
    code: 'TRK-014',
    name: 'Tipper',
    meterUnit: 'km',
    hasFuelSensor: false,
    hasGps: false,
    ...overrides,
  };
}

export function buildEntry(assetId: string, overrides: Partial<EntryContent> = {}): EntryContent {
  return {
    assetId,
    occurredAt: '2026-03-10T07:00:00.000Z',
    litres: 85.5,
    isFullTank: false,
    isBowser: false,
    meterReading: 120_450,
    meterUnit: 'km',
    meterNotWorking: false,
    lat: null,
    lng: null,
    notes: '',
    ...overrides,
  };
}

export const METER_FAULT = { meterReading: null, meterNotWorking: true };

/** A session for tests that contact no server. */
export const OFFLINE_SESSION = {
  epoch: 'epoch',
  user: {
    id: 'user',
    orgId: 'organisation',
    displayName: 'Yard Supervisor',
    role: 'supervisor',
    active: true,
    version: 1,
  },
  organisation: { id: 'organisation', version: 1 },
} as Session;
