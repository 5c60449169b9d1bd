import { finished } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

const MAX_CONCURRENT_LARGE_UPLOADS = 8;

/** Above a batch of 200 rows, to which a device falls back after a timeout. */
const MAX_SMALL_BODY_BYTES = 128 * 1024;

/**
 * An onRequest hook that bounds memory when many devices make a first backup at once. A large body
 * stays unread, under TCP backpressure, until an earlier one is answered. A small one never waits.
 */
export function createUploadLimiter(): (
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
) => void {
  const runLimited = pLimit(MAX_CONCURRENT_LARGE_UPLOADS);

  return (request, reply, done) => {
    if (Number(request.headers['content-length']) <= MAX_SMALL_BODY_BYTES) {
      done();
      return;
    }
    void runLimited(() => {
      done();
      return new Promise((resolve) => finished(reply.raw, resolve));
    });
  };
}
