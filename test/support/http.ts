import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export type HttpClient = ReturnType<typeof createHttpClient>;

const isRawBody = (body: unknown) =>
  body === undefined || body instanceof FormData || body instanceof Uint8Array;

/** A JSON client that is independent of the app's API client and never throws on an error status. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: any, headers: Record<string, string> = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      body: isRawBody(body) ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isRawBody(body) && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** Binds `server` to a free loopback port and returns the port. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export function requireSuccess(response: { status: number; body: any }) {
  if (response.status >= 300)
    throw new Error(`Request failed: status=${response.status} body=${JSON.stringify(response.body)}`);
  return response.body;
}
