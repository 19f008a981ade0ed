import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { gunzipSync } from 'node:zlib';
import { Networking } from 'react-native';

import { createApi, type Api } from '../../src/api';

// A phone installs these globals at startup. axios reads them when it is first imported.
Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual<any>('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest.requireActual<any>('react-native/Libraries/Network/FormData').default,
});
const axios = jest.requireActual<any>('axios');

/** Returns the headers and body that reach React Native's networking module for an API call. */
async function captureNativeRequest(callApi: (api: Api) => Promise<unknown>) {
  const sendRequest = jest.spyOn(Networking, 'sendRequest').mockClear().mockImplementation(noop);
  const controller = new AbortController();
  const call = callApi(
    createApi(axios.create({ baseURL: 'https://brimlog.example' }), { signal: controller.signal }),
  ).catch(noop);
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  controller.abort();
  await call;
  const [, , , headers, body] = sendRequest.mock.calls[0];
  return { headers, body };
}

test('an upload passes the file URI, and leaves the multipart boundary to the platform', async () => {
  const filePart = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
  const { headers, body } = await captureNativeRequest((api) =>
    api.attachments.upload({} as never, filePart as never, noop),
  );
  expect(body.getParts().at(-1)).toMatchObject({ ...filePart, fieldName: 'file' });
  expect(headers['content-type']).toBeUndefined();
});

test('a batch is passed as gzip bytes', async () => {
  const { headers, body } = await captureNativeRequest((api) => api.entries.putMany([]));
  expect(gunzipSync(Buffer.from(body)).toString()).toBe('{"entries":[]}');
  expect(headers['brimlog-encoding']).toBe('gzip');
});
