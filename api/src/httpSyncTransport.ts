import type { Result } from '@tracker/core/model';
import type { SyncTransport, TransportFailure } from '@tracker/core/sync';
import type * as z from 'zod';

import { API_PATHS, NEXT_CURSOR_HEADER, pullReplySchema, pushReplySchema } from './schemas';
import {
  HTTP_STATUS,
  type HttpClientOptions,
  type HttpReply,
  type HttpRequest,
  parseReplyBody,
  sendRequest,
} from './sendRequest';

export function createHttpSyncTransport({ baseUrl }: HttpClientOptions): SyncTransport {
  async function requestJson<Body>(
    request: HttpRequest,
    schema: z.ZodType<Body>,
  ): Promise<Result<Body, TransportFailure>> {
    const result = await sendRequest(baseUrl, request);
    if (!result.ok) return result;

    const reply = result.value;
    const body = reply.ok ? parseReplyBody(schema, reply) : null;
    return body === null ? { ok: false, error: classifyFailure(reply) } : { ok: true, value: body };
  }

  return {
    pull(token, since, limit, onNextCursor) {
      function onHeaders(headers: Headers): void {
        const cursor = headers.get(NEXT_CURSOR_HEADER);
        if (cursor !== null) onNextCursor?.(cursor);
      }
      const path = getPullPath(since, limit);
      return requestJson({ method: 'GET', path, token, onHeaders }, pullReplySchema);
    },

    push(token, changes, since) {
      const body = { changes, since };
      return requestJson({ method: 'POST', path: API_PATHS.sync, token, body }, pushReplySchema);
    },

    async deleteAccount(token) {
      const path = API_PATHS.account;
      const result = await sendRequest(baseUrl, { method: 'DELETE', path, token });
      if (!result.ok) return result;

      // Only the API's own 204 counts, because a captive portal answers every request with 200.
      return result.value.status === HTTP_STATUS.noContent
        ? { ok: true, value: undefined }
        : { ok: false, error: classifyFailure(result.value) };
    },
  };
}

function getPullPath(since: string | null, limit: number | undefined): string {
  const parameters = new URLSearchParams();
  if (since !== null) parameters.append('since', since);
  if (limit !== undefined) parameters.append('limit', String(limit));
  const query = parameters.toString();
  return query === '' ? API_PATHS.sync : `${API_PATHS.sync}?${query}`;
}

function classifyFailure({ ok, status }: HttpReply): TransportFailure {
  if (ok) return { kind: 'invalid-response' };
  if (status === HTTP_STATUS.unauthorized) return { kind: 'unauthorized' };
  if (status === HTTP_STATUS.payloadTooLarge) return { kind: 'payload-too-large' };
  return { kind: 'http-error', status };
}
