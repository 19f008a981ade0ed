import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { listenOnLoopback } from './http';

/** Records webhook (JSON POST) and Kannel (GET query) requests. */
export async function startSmsGateway() {
  const requests: { method?: string; authorization?: string; params: any }[] = [];
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    const params =
      method === 'POST'
        ? await readJson(request)
        : Object.fromEntries(new URL(request.url!, gateway.url).searchParams);
    requests.push({ method, authorization: headers.authorization, params });
    response.writeHead(gateway.responseStatus).end();
  });
  const gateway = {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    requests,
    responseStatus: 202,
    getLatestCode: () => /\d{8}/.exec(requests.at(-1)!.params.text)![0],
    close: () => server.close(),
  };
  return gateway;
}
