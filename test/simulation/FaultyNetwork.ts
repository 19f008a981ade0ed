import { getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { noop } from 'es-toolkit';

const INJECTED_RESPONSES = {
  unauthorized: { status: 401, data: { code: 'signed_out', message: 'Please sign in again.' }, headers: {} },
  throttled: {
    status: 429,
    data: { code: 'throttled', message: 'Too many requests.' },
    headers: { 'retry-after': '5' },
  },
  serverError: { status: 503, data: { code: 'unavailable', message: 'Try again shortly.' }, headers: {} },
  captivePortal: { status: 200, data: '<h1>Wi-Fi login</h1>', headers: { 'content-type': 'text/html' } },
};

export const FAULTS = [
  'dropRequest',
  'dropResponse',
  /** The phone sees a failure, and the server gets the request at a later step. */
  'deliverLate',
  /** The server gets the request now and again at a later step. */
  'duplicate',
  /** These two block the request, before or after the server handles it, until a later step. */
  'blockRequest',
  'blockResponse',
  'unauthorized',
  'throttled',
  'serverError',
  'captivePortal',
] as const;
export type NetworkFault = (typeof FAULTS)[number] | 'none';

const httpAdapter = getAdapter('http');

/** An axios adapter for one phone. It applies one queued fault to each request. */
export class FaultyNetwork {
  queuedFaults: NetworkFault[] = [];
  onBlocked = noop;
  private readonly lateRequests: InternalAxiosRequestConfig[] = [];
  private readonly unblockCallbacks: (() => void)[] = [];
  private readonly serverCalls: Promise<unknown>[] = [];

  readonly sendRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const fault = this.queuedFaults.shift() ?? 'none';
    if (fault in INJECTED_RESPONSES)
      return { ...INJECTED_RESPONSES[fault as keyof typeof INJECTED_RESPONSES], statusText: '', config };
    if (fault === 'deliverLate' || fault === 'duplicate') this.lateRequests.push(config);
    if (fault === 'deliverLate' || fault === 'dropRequest') throw new Error(`Injected fault=${fault}`);
    if (fault === 'blockRequest') await this.waitUntilUnblocked();

    const response = await this.callServer(config);
    if (fault === 'dropResponse') throw new Error(`Injected fault=${fault}`);
    if (fault === 'blockResponse') await this.waitUntilUnblocked();
    return response;
  };

  unblockRequests() {
    for (const unblock of this.unblockCallbacks.splice(0)) unblock();
  }

  async deliverLateRequests() {
    for (const config of this.lateRequests.splice(0)) await this.callServer(config);
    await Promise.all(this.serverCalls);
  }

  private waitUntilUnblocked() {
    return new Promise<void>((resolve) => {
      this.unblockCallbacks.push(resolve);
      this.onBlocked();
    });
  }

  /** A request that has left the phone reaches the server even if the app dies, so the abort signal is removed. */
  private callServer(config: InternalAxiosRequestConfig) {
    const call = httpAdapter({
      ...config,
      signal: undefined,
      onUploadProgress: undefined,
      onDownloadProgress: undefined,
    });
    this.serverCalls.push(call);
    return call;
  }
}
