import type { Result } from '@tracker/core/model';
import type * as z from 'zod';

export const REQUEST_TIMEOUT_MS = 10_000;

export const HTTP_STATUS = {
  ok: 200,
  noContent: 204,
  badRequest: 400,
  unauthorized: 401,
  notFound: 404,
  payloadTooLarge: 413,
  tooManyRequests: 429,
  internalServerError: 500,
  serviceUnavailable: 503,
} as const;

export interface HttpClientOptions {
  /** The server's origin, such as `https://sync.example.com`. Empty for the web app's own. */
  baseUrl: string;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  token?: string;
  body?: object;
  /** Called before the body is read. */
  onHeaders?: (headers: Headers) => void;
}

export interface HttpReply {
  ok: boolean;
  status: number;
  headers: Headers;
  text: string;
}

type HttpResult = Result<HttpReply, { kind: 'network-error' } | { kind: 'timeout' }>;

/** Never rejects. The timeout covers the response body as well as its headers. */
export async function sendRequest(baseUrl: string, request: HttpRequest): Promise<HttpResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  // Racing keeps the timeout independent of how a platform's fetch treats an aborted body.
  const timeout = new Promise<HttpResult>((resolve) => {
    controller.signal.addEventListener('abort', () => {
      resolve({ ok: false, error: { kind: 'timeout' } });
    });
  });

  try {
    return await Promise.race([timeout, fetchReply(baseUrl, request, controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}

async function fetchReply(
  baseUrl: string,
  { method, path, token, body, onHeaders }: HttpRequest,
  signal: AbortSignal,
): Promise<HttpResult> {
  try {
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
      method,
      signal,
      headers: {
        Accept: 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const { ok, status, headers } = response;
    onHeaders?.(headers);
    return { ok: true, value: { ok, status, headers, text: await response.text() } };
  } catch {
    return { ok: false, error: { kind: 'network-error' } };
  }
}

/** Null if the body is not JSON that matches `schema`. */
export function parseReplyBody<Body>(schema: z.ZodType<Body>, reply: HttpReply): Body | null {
  try {
    return schema.parse(JSON.parse(reply.text));
  } catch {
    return null;
  }
}
