export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  litres: 2000,
  reading: 9_999_999,
  tankLitres: 100_000,
  noteLength: 500,
  nameLength: 80,
  fileNameLength: 255,
  assetCodeLength: 20,
  signInCodeLength: 8,
  inviteCodeLength: 8,
  entriesPerBatch: 500,
  reportsPerPost: 5000,
  fileMegabytes: 20,
} as const;
