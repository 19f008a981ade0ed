import { readFile } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import path from 'node:path';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../../dev/dist');

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

/** Returns the response for one file of the exported dev entry point. */
export async function loadBuildFile(url: string) {
  const { pathname } = new URL(url, 'http://localhost');
  const filePath = path.join(
    BUILD_DIRECTORY,
    path.normalize(pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
  );
  const body = await readFile(filePath).catch(() => undefined);
  const headers = { 'content-type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream' };
  return { status: body ? 200 : 404, headers, body };
}

export async function serveBuildFile(url: string, response: ServerResponse) {
  const { status, headers, body } = await loadBuildFile(url);
  response.writeHead(status, headers).end(body);
}
