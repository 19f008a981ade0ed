import { range, round } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import type { EntryPut } from '../../domain/entry';
import { DAY, MINUTE } from '../../domain/limits';
import type { Team } from './testLogins';

const FILLS_PER_ASSET = 14;

/** `usagePerFill` and `firstReading` are in the asset's meter unit. */
const SAMPLE_ASSETS = [
  {
    code: 'TRK-014',
    name: 'Tipper, 10 wheel',
    meterUnit: 'km',
    tankLitres: 400,
    firstReading: 111_000,
    usagePerFill: 700,
    trackerId: 'sim-014',
  },
  {
    code: 'TRK-021',
    name: 'Prime mover',
    meterUnit: 'km',
    tankLitres: 750,
    firstReading: 402_300,
    usagePerFill: 950,
    trackerId: 'sim-021',
  },
  {
    code: 'UTE-002',
    name: 'Workshop ute',
    meterUnit: 'km',
    tankLitres: 80,
    firstReading: 58_200,
    usagePerFill: 520,
    trackerId: 'sim-002',
  },
  {
    code: 'EXC-003',
    name: 'Excavator, 20 tonne',
    meterUnit: 'hours',
    tankLitres: 340,
    firstReading: 3140,
    usagePerFill: 15,
    trackerId: 'sim-003',
  },
  {
    code: 'LDR-007',
    name: 'Wheel loader',
    meterUnit: 'hours',
    tankLitres: 280,
    firstReading: 6020,
    usagePerFill: 14,
    trackerId: 'sim-007',
  },
  {
    code: 'GEN-001',
    name: 'Site generator',
    meterUnit: 'hours',
    tankLitres: 200,
    firstReading: 880,
    usagePerFill: 22,
    trackerId: null,
  },
  {
    code: 'BUS-005',
    name: 'Crew bus',
    meterUnit: 'km',
    tankLitres: 95,
    firstReading: 187_400,
    usagePerFill: 410,
    trackerId: null,
  },
] as const;

type SampleAsset = (typeof SAMPLE_ASSETS)[number];

/** Overrides for an asset's latest fill, each of which makes the server raise an alert. */
const LATEST_FILL_OVERRIDES: Partial<Record<SampleAsset['code'], Partial<EntryPut>>> = {
  'GEN-001': { meterReading: null, meterNotWorking: true, notes: 'Hour meter is blank' },
  'BUS-005': { litres: 138.4 },
};

function buildFills(sample: SampleAsset, assetId: string, assetIndex: number) {
  return range(FILLS_PER_ASSET).map((fillIndex) => {
    const remainingFills = FILLS_PER_ASSET - 1 - fillIndex;
    const occurredAt = new Date(
      Date.now() - remainingFills * 3 * DAY - (SAMPLE_ASSETS.length - assetIndex) * 41 * MINUTE,
    ).toISOString();
    const variation = 1 + 0.12 * Math.sin(fillIndex * 1.9 + assetIndex);
    return {
      id: randomUUID(),
      version: 0,
      assetId,
      occurredAt,
      loggedAt: occurredAt,
      litres: round(sample.tankLitres * 0.65 * variation, 1),
      isFullTank: true,
      isBowser: sample.meterUnit === 'hours' || fillIndex % 3 === 0,
      meterReading: sample.firstReading + fillIndex * sample.usagePerFill,
      meterUnit: sample.meterUnit,
      meterNotWorking: false,
      lat: -23.69804,
      lng: 133.88075,
      notes: '',
      ...(remainingFills === 0 && LATEST_FILL_OVERRIDES[sample.code]),
    };
  });
}

/** Creates assets, six weeks of refuels and their alerts through the public API. */
export async function seedSampleFleet({ supervisor, driver, attendant }: Team) {
  const authors = [driver, supervisor, attendant];
  for (const [assetIndex, sample] of SAMPLE_ASSETS.entries()) {
    const hasTracker = sample.trackerId !== null;
    const { asset } = await supervisor.api.assets.put(randomUUID(), {
      ...sample,
      hasGps: hasTracker,
      hasFuelSensor: hasTracker,
    });
    const author = authors[assetIndex % authors.length] ?? driver;
    await author.api.entries.putMany(buildFills(sample, asset.id, assetIndex));
  }

  for (const alert of await supervisor.api.alerts.list()) {
    const assignment =
      alert.type === 'meter_fault'
        ? { assigneeId: driver.session.user.id, note: 'Check the fuse behind the panel.' }
        : { assigneeId: supervisor.session.user.id, note: 'Compare this with the fuel card statement.' };
    await supervisor.api.alerts.act(alert.id, { type: 'assign', ...assignment });
  }
}
