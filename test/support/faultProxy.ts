import {
  createServer,
  request as sendHttpRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { buffer as readBody } from 'node:stream/consumers';

import { listenOnLoopback } from './http';

export type Fault =
  /** Closes the connection after the first bytes of the body, so the server never gets the request. */
  | { type: 'dropRequest' }
  /** Forwards the request and closes the connection before the response is complete. */
  | { type: 'dropResponse' }
  /** Responds instead of the server. */
  | { type: 'respond'; status: number; body: string; headers?: Record<string, string> }
  /** Overwrites fields of a JSON body, to provoke a real 422 or 409 from the server. */
  | { type: 'patchBody'; fields: object }
  /** Awaits `callback` after the server has processed the request and before responding. */
  | { type: 'delayResponse'; callback: () => Promise<unknown> };

export const CAPTIVE_PORTAL: Fault = {
  type: 'respond',
  status: 200,
  body: '<h1>Wi-Fi login</h1>',
  headers: { 'content-type': 'text/html' },
};
export const BAD_GATEWAY: Fault = { type: 'respond', status: 502, body: 'Bad Gateway' };

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

const API_PREFIX = '/api';

/** Chromium silently resends a request whose connection closes before any response bytes, so a header is sent first. */
function abortResponse(response: ServerResponse) {
  response.writeHead(200, { 'content-length': 100 }).write('{', () => response.destroy());
}

/** Proxies `/api/*` to the real server at `targetUrl` and injects faults. Other paths go to `serveOtherPath`. */
export async function startFaultProxy(
  targetUrl: string,
  serveOtherPath?: (path: string, response: ServerResponse) => unknown,
) {
  let rules: { pattern: RegExp; fault: Fault; remainingCount: number }[] = [];
  const requestLog: string[] = [];

  function takeFault(requestLine: string) {
    const rule = rules.find(({ pattern, remainingCount }) => remainingCount > 0 && pattern.test(requestLine));
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  function forwardRequest({ method, headers }: IncomingMessage, path: string, body: Buffer) {
    const forwardedHeaders = { ...headers, 'content-length': body.length };
    delete forwardedHeaders['transfer-encoding'];
    return new Promise<IncomingMessage>((resolve, reject) => {
      sendHttpRequest(proxy.targetUrl + path, { method, headers: forwardedHeaders }, resolve)
        .on('error', reject)
        .end(body);
    });
  }

  async function handleApiRequest(request: IncomingMessage, path: string, response: ServerResponse) {
    const requestLine = `${request.method} ${path}`;
    requestLog.push(requestLine);
    const fault = takeFault(requestLine);
    if (fault?.type === 'dropRequest') return abortResponse(response);

    let body = await readBody(request);
    if (fault?.type === 'respond') return response.writeHead(fault.status, fault.headers).end(fault.body);
    if (fault?.type === 'patchBody')
      body = Buffer.from(JSON.stringify({ ...JSON.parse(body.toString()), ...fault.fields }));

    const serverResponse = await forwardRequest(request, path, body);
    const responseBody = await readBody(serverResponse);
    if (fault?.type === 'dropResponse') return abortResponse(response);
    if (fault?.type === 'delayResponse') await fault.callback();
    response.writeHead(serverResponse.statusCode!, serverResponse.headers).end(responseBody);
  }

  const server = createServer((request, response) => {
    const path = request.url!;
    if (!path.startsWith(API_PREFIX)) return serveOtherPath?.(path, response);
    handleApiRequest(request, path.slice(API_PREFIX.length), response).catch(() => response.destroy());
  });
  const origin = `http://127.0.0.1:${await listenOnLoopback(server)}`;

  const proxy = {
    origin,
    apiUrl: origin + API_PREFIX,
    targetUrl,
    requestLog,
    countRequests: (pattern: RegExp) => requestLog.filter((requestLine) => pattern.test(requestLine)).length,
    /** Applies `fault` to the next `count` requests whose "METHOD /path" matches `pattern`. */
    addFault: (pattern: RegExp, fault: Fault, count = 1) =>
      rules.push({ pattern, fault, remainingCount: count }),
    clearFaults() {
      rules = [];
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return proxy;
}
