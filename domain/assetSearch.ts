import { tidyAssetCode } from './asset';

/** `trk 014` and `TRK-014` both become `TRK014`. */
export const compactKey = (typed: string) =>
  tidyAssetCode(typed)
    .normalize('NFD')
    .replace(/[\s\-_./\u0300-\u036f]/g, '');

/** Also without leading zeros: `trk14` and `TRK-014` both become `TRK14`. */
export const looseKey = (typed: string) => compactKey(tidyAssetCode(typed).replace(/(^|\D)0+(?=\d)/g, '$1'));

/** The one asset that a scanned or fully typed code names. A code that could mean two names none. */
export function assetWithCode<T extends { code: string }>(candidates: T[], typed: string): T | undefined {
  for (const key of [tidyAssetCode, compactKey, looseKey]) {
    const matches = candidates.filter((asset) => key(asset.code) === key(typed));
    if (matches.length > 0) return matches.length === 1 ? matches[0] : undefined;
  }
  return undefined;
}
