/** Null when there is no position. */
export const formatPosition = (at: { lat: number | null; lng: number | null } | null) =>
  at && at.lat !== null && at.lng !== null ? `${at.lat.toFixed(5)}, ${at.lng.toFixed(5)}` : null;
