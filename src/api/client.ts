import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';

import { SECOND } from '../../domain/limits';
import { Refusal, refusalSchema } from '../../domain/refusal';
import { EPOCH_HEADER } from '../../domain/sync';

/** No answer, or one that is not the API's. The request may or may not have arrived. */
export class Unreachable extends Error {}

export interface Caller {
  token?: string;
  epoch?: string | null;
  signal?: AbortSignal;
}

interface Request extends AxiosRequestConfig {
  /** How long nothing may move. A slow transfer can take as long as it likes. */
  patience?: number;
}

export type Call = <Schema extends z.ZodType>(answer: Schema, request: Request) => Promise<z.output<Schema>>;

function interpret<Schema extends z.ZodType>(
  answer: Schema,
  { status, data, headers }: AxiosResponse<unknown>,
) {
  if (status < 300) {
    const accepted = answer.safeParse(data);
    if (accepted.success && !String(headers['content-type']).includes('text/html')) return accepted.data;
  } else {
    const refused = refusalSchema.safeParse(data);
    if (refused.success) throw new Refusal(status, refused.data, Number(headers['retry-after']) || undefined);
  }
  throw new Unreachable('Something other than the server answered. This network may need a Wi-Fi sign-in.');
}

export const createCall =
  (http: AxiosInstance, { token, epoch, signal }: Caller): Call =>
  async (answer, { patience = 30 * SECOND, ...request }) => {
    const controller = new AbortController();
    const giveUp = () => controller.abort();
    let watchdog = setTimeout(giveUp, patience);
    const moved = () => {
      clearTimeout(watchdog);
      if (!controller.signal.aborted) watchdog = setTimeout(giveUp, patience);
    };
    if (signal?.aborted) giveUp();
    signal?.addEventListener('abort', giveUp);

    const response = await http
      .request<unknown>({
        ...request,
        headers: { ...request.headers, authorization: token && `Bearer ${token}`, [EPOCH_HEADER]: epoch },
        signal: controller.signal,
        validateStatus: null,
        onDownloadProgress: moved,
        onUploadProgress: (event) => {
          moved();
          request.onUploadProgress?.(event);
        },
      })
      .catch(() => {
        throw new Unreachable(
          controller.signal.aborted ? 'The connection stalled.' : 'The server could not be reached.',
        );
      })
      .finally(() => {
        clearTimeout(watchdog);
        signal?.removeEventListener('abort', giveUp);
      });
    return interpret(answer, response);
  };
