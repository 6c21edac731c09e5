import { z } from 'zod/v3';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 10_000;

const errorBodySchema = z.object({ code: z.string() });

export type RequestFunction<Data> = (init: {
  signal: AbortSignal;
  headers: Record<string, string>;
}) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface RequestOptions {
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Sends one request with a timeout. Every failure rejects with an ApiError. */
export async function sendRequest<Data>(
  request: RequestFunction<Data>,
  { token, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<Data> {
  if (signal?.aborted) {
    throw new ApiError('cancelled');
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  const { data, error, response } = await request({
    signal: controller.signal,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  })
    .catch(() => {
      if (signal?.aborted) {
        throw new ApiError('cancelled');
      }
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
    })
    .finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    });

  if (!response.ok) {
    throw new ApiError(
      'status',
      response.status,
      errorBodySchema.safeParse(error).data?.code,
    );
  }
  if (data === undefined && response.status !== 204) {
    throw new ApiError('unreachable', response.status);
  }
  return data as Data;
}
