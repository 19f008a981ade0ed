import { expect } from 'vitest';

import { test as baseTest } from '../support/fixtures';
import { createFleet } from '../support/fleet';
import type { HttpClient } from '../support/http';
import { createRouteTable, SECRET_TEXT, type Route } from './routeTable';

const test = baseTest.extend<{ routes: Route[] }>({
  routes: async ({ fleet }, provide) => provide(await createRouteTable(fleet)),
});

async function requestEachRoute(client: HttpClient, routes: Route[]) {
  const results = [];
  for (const { name, method, path, body } of routes)
    results.push({ name, ...(await client.sendRequest(method, path, body)) });
  return results;
}

const listNames = (routes: { name: string }[]) => routes.map(({ name }) => name).sort();

/** A wrong sign-in code is also a 401, but it does not concern the bearer token. */
const isUnauthenticated = ({ status, body }) => status === 401 && body.code !== 'wrong_code';

test('the route table lists every registered route', async ({ server, routes }) => {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  const registeredNames = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(listNames(routes)).toEqual(registeredNames.sort());
});

test('a visitor gets 401 from every non-public route', async ({ server, routes }) => {
  const results = await requestEachRoute(server.anonymous, routes);
  expect(listNames(results.filter(isUnauthenticated))).toEqual(
    listNames(routes.filter(({ access }) => access !== 'anyone')),
  );
});

test("an operator gets 403 from supervisor routes and for a colleague's records", async ({
  operator,
  routes,
}) => {
  const results = await requestEachRoute(operator, routes);
  expect(listNames(results.filter(({ status }) => status === 403))).toEqual(
    listNames(routes.filter(({ access }) => ['supervisor', 'owner'].includes(access))),
  );
});

test('a tracker key works only on tracker routes', async ({ supervisor, routes }) => {
  const results = await requestEachRoute(await supervisor.connectTracker(), routes);
  expect(listNames(results.filter(isUnauthenticated))).toEqual(
    listNames(routes.filter(({ access }) => !['anyone', 'tracker'].includes(access))),
  );
});

test('a user token does not work on tracker routes', async ({ supervisor, routes }) => {
  const results = await requestEachRoute(supervisor, routes);
  expect(listNames(results.filter(isUnauthenticated))).toEqual(
    listNames(routes.filter(({ access }) => access === 'tracker')),
  );
});

test("another organisation's supervisor reads nothing", async ({ server, routes }) => {
  const results = await requestEachRoute((await createFleet(server)).supervisor, routes);
  const leaksSecret = ({ body }) =>
    (Buffer.isBuffer(body) ? body : JSON.stringify(body)).includes(SECRET_TEXT);
  expect(listNames(results.filter(leaksSecret))).toEqual([]);
});

test("another organisation's supervisor and tracker change nothing", async ({
  server,
  supervisor,
  routes,
}) => {
  const readState = async () => [
    (await supervisor.get('/changes')).body,
    (await supervisor.get('/telemetry/latest')).body,
  ];
  const expectedState = await readState();
  const { supervisor: outsider } = await createFleet(server);

  await requestEachRoute(await outsider.connectTracker(), routes);
  await requestEachRoute(outsider, routes);

  expect(await readState()).toEqual(expectedState);
});
