import type { Fleet } from '../support/fleet';
import { buildAsset, buildEntry, formatTimeAgo } from '../support/records';
import { buildJpegBytes } from '../support/sampleFiles';

export const SECRET_TEXT = 'confidential';

type Access = 'anyone' | 'member' | 'owner' | 'supervisor' | 'tracker';

export type Route = Awaited<ReturnType<typeof createRouteTable>>[number];

/** Every route with its expected access level and a valid request that targets records of `fleet`'s supervisor. */
export async function createRouteTable({ supervisor, operator }: Fleet) {
  const asset = await supervisor.createAsset({
    code: 'GEN-1',
    name: SECRET_TEXT,
    hasGps: true,
    trackerId: '42',
  });
  const entry = await supervisor.createEntry(asset.id, { notes: SECRET_TEXT });
  const alert = await supervisor.raiseAlert(SECRET_TEXT);
  const { body: attachment } = await supervisor.uploadFile(
    entry.id,
    Buffer.concat([buildJpegBytes(), Buffer.from(SECRET_TEXT)]),
  );
  const credentials = { contact: 'nobody@brimlog.test', code: '12345678', displayName: 'Name' };
  const entryBody = {
    ...buildEntry(asset.id),
    version: 1,
    loggedAt: formatTimeAgo(0),
    loggedBy: operator.id,
  };
  const report = {
    assetId: asset.id,
    reportedAt: formatTimeAgo(0),
    lat: 1,
    lng: 1,
    speedKmh: 0,
    fuelLevelPct: 50,
    odometerKm: 1,
    engineHours: 1,
  };
  const position = { latitude: 1, longitude: 1, valid: true, fixTime: formatTimeAgo(0) };

  const routes: [name: string, access: Access, id?: string, body?: object][] = [
    ['GET /health', 'anyone'],
    ['GET /openapi.json', 'anyone'],
    ['GET /auth/methods', 'anyone'],
    ['POST /auth/codes', 'anyone', '', { contact: credentials.contact }],
    ['POST /auth/session', 'anyone', '', { ...credentials, inviteCode: 'ABCDEFGH' }],
    ['POST /organisations', 'anyone', '', { ...credentials, name: 'Name', timeZone: 'UTC' }],
    ['PATCH /organisation', 'supervisor', '', { name: 'Renamed' }],
    ['POST /organisation/invite-code', 'supervisor'],
    ['GET /users', 'supervisor'],
    ['PATCH /users/{id}', 'supervisor', operator.id, { role: 'supervisor', active: true }],
    ['PATCH /me', 'member', '', { displayName: 'Renamed' }],
    ['GET /assets', 'member'],
    ['GET /alerts', 'member'],
    ['GET /changes', 'member'],
    ['PUT /entries/{id}', 'owner', entry.id, entryBody],
    ['POST /entries/batch', 'member', '', { entries: [{ ...entryBody, id: entry.id }] }],
    ['DELETE /entries/{id}', 'owner', entry.id],
    [
      'PUT /assets/{id}',
      'supervisor',
      asset.id,
      buildAsset({ code: 'GEN-2', archived: false, tankLitres: 100, trackerId: '42' }),
    ],
    ['POST /attachments', 'member'],
    ['GET /attachments/{id}', 'member', attachment.id],
    ['DELETE /attachments/{id}', 'owner', attachment.id],
    [
      'POST /alerts/{id}/assign',
      'supervisor',
      alert.id,
      { assigneeId: supervisor.id, note: 'Note', actionId: entry.id, seenVersion: 1 },
    ],
    ['POST /alerts/{id}/status', 'owner', alert.id, { status: 'in_progress', note: 'Note' }],
    ['PUT /alerts/{id}', 'supervisor', alert.id, { title: 'Title', description: '', assetId: null }],
    ['GET /telemetry/latest', 'supervisor'],
    ['POST /telemetry', 'tracker', '', report],
    ['POST /telemetry/traccar', 'tracker', '', { position, device: { uniqueId: '42' } }],
    // These two revoke credentials that the routes above use.
    ['POST /telemetry/key', 'supervisor'],
    ['DELETE /auth/session', 'member'],
  ];
  return routes.map(([name, access, id = '', body]) => {
    const [method, pathPattern] = name.split(' ');
    return { name, access, method, pathPattern, path: pathPattern.replace('{id}', id), body };
  });
}
