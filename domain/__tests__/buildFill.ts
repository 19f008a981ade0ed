import type { Fill } from '../fills';

export function buildFill(litres: number, meterReading: number | null, overrides: Partial<Fill> = {}): Fill {
  return {
    id: String(meterReading),
    occurredAt: '2026-03-10T07:00:00.000Z',
    litres,
    meterReading,
    isFullTank: true,
    meterUnit: 'km',
    ...overrides,
  };
}
