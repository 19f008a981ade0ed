import { telemetrySchema, trackerKeySchema } from '../../domain/telemetry';
import type { Call } from './client';

export const telemetryApi = (call: Call) => ({
  latest: () => call(telemetrySchema.array(), { url: '/telemetry/latest' }),
  replaceKey: () => call(trackerKeySchema, { method: 'POST', url: '/telemetry/key', data: {} }),
});
