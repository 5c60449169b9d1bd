import { flattenUnits } from '@tracker/core/model';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createHttpAuthClient, createHttpSyncTransport } from '../src';

const EMAIL = 'ana@example.com';
const options = { baseUrl: 'https://sync.example.com/' };
const authClient = createHttpAuthClient(options);
const transport = createHttpSyncTransport(options);

const fetchMock = vi.fn<typeof fetch>();
vi.stubGlobal('fetch', fetchMock);

afterEach(() => {
  fetchMock.mockReset();
  vi.useRealTimers();
});

function stubResponse(body: BodyInit | null, init: ResponseInit = {}) {
  fetchMock.mockImplementation(async () => new Response(body, init));
}

describe('the sync transport', () => {
  test('sends the token as a bearer header and the cursor in the query', async () => {
    stubResponse(null);

    await transport.pull('secret', '2024-01-01T00:00:00+01:00');

    expect(fetchMock.mock.calls[0]).toMatchObject([
      'https://sync.example.com/sync?since=2024-01-01T00%3A00%3A00%2B01%3A00',
      { headers: { Authorization: 'Bearer secret' } },
    ]);
  });

  test('sends a page limit in the query', async () => {
    stubResponse(null);

    await transport.pull('secret', null, 100);

    expect(fetchMock.mock.calls[0]?.[0]).toBe('https://sync.example.com/sync?limit=100');
  });

  test('reports the next cursor from the header, whatever the body', async () => {
    const cursor = '2024-01-01T00:00:00.000Z';
    stubResponse('{"changes":', { headers: { 'Next-Cursor': cursor } });
    const onNextCursor = vi.fn();

    await transport.pull('secret', null, undefined, onNextCursor);

    expect(onNextCursor).toHaveBeenCalledExactlyOnceWith(cursor);
  });

  test.each([
    [401, { kind: 'unauthorized' }],
    [413, { kind: 'payload-too-large' }],
    [503, { kind: 'http-error', status: 503 }],
  ])('reports status %i as %j', async (status, error) => {
    stubResponse('{"accepted":0}', { status });

    expect(await transport.push('token', flattenUnits([]), null)).toEqual({ ok: false, error });
  });

  test.each(['<h1>Hotel Wi-Fi</h1>', '{}'])(
    'does not take a 200 with %s for success',
    async (body) => {
      stubResponse(body);
      const failure = { ok: false, error: { kind: 'invalid-response' } };

      expect(await transport.pull('token', null)).toEqual(failure);
      expect(await transport.push('token', flattenUnits([]), null)).toEqual(failure);
      expect(await transport.deleteAccount('token')).toEqual(failure);
    },
  );

  test('aborts a response whose body has not ended after 10 s', async () => {
    vi.useFakeTimers();
    stubResponse(new ReadableStream());

    const result = transport.pull('token', null);
    const signal = fetchMock.mock.calls[0]?.[1]?.signal;

    await vi.advanceTimersByTimeAsync(9999);
    expect(signal?.aborted).toBe(false);
    await vi.advanceTimersByTimeAsync(1);
    expect(signal?.aborted).toBe(true);
    expect(await result).toEqual({ ok: false, error: { kind: 'timeout' } });
  });
});

describe('the auth client', () => {
  test('refuses a malformed address without a request', async () => {
    expect(await authClient.requestCode('ana')).toEqual({
      ok: false,
      error: { kind: 'invalid-email' },
    });
    expect(fetchMock).not.toHaveBeenCalled();
  });

  test('reports a 400 for a code as invalid-code', async () => {
    stubResponse(null, { status: 400 });

    expect(await authClient.verifyCode(EMAIL, '123456')).toEqual({
      ok: false,
      error: { kind: 'invalid-code' },
    });
  });

  test.each([
    ['900', 900],
    ['Wed, 21 Oct 2026 07:28:00 GMT', 60],
  ])('reads Retry-After: %s as %i s', async (header, retryAfterSeconds) => {
    stubResponse(null, { status: 429, headers: { 'Retry-After': header } });

    expect(await authClient.requestCode(EMAIL)).toEqual({
      ok: false,
      error: { kind: 'rate-limited', retryAfterSeconds },
    });
  });

  test.each([200, 503])('reports an HTML page with status %i as unreachable', async (status) => {
    stubResponse('<h1>Hotel Wi-Fi</h1>', { status });
    const failure = { ok: false, error: { kind: 'unreachable' } };

    expect(await authClient.requestCode(EMAIL)).toEqual(failure);
    expect(await authClient.verifyCode(EMAIL, '123456')).toEqual(failure);
  });

  test('signs out without a network', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    await expect(authClient.signOut('token')).resolves.toBeUndefined();
  });
});
