import { assetAnswerSchema, assetSchema, type AssetPut } from '../../domain/asset';
import type { Call } from './client';

export const assetsApi = (call: Call) => ({
  list: () => call(assetSchema.array(), { url: '/assets' }),
  put: (id: string, data: AssetPut) => call(assetAnswerSchema, { method: 'PUT', url: `/assets/${id}`, data }),
});
