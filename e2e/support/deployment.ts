import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const NEXT_RELEASE_ATTRIBUTE = 'data-next-release';

/** Rewrites the build into that of a release whose only change is an attribute of the page's body. */
function convertToNextRelease(path: string, body: Buffer) {
  if (path.startsWith('/index.html')) {
    return body.toString().replace('<body', `<body ${NEXT_RELEASE_ATTRIBUTE}`);
  }
  if (path === '/service-worker.js') {
    return body.toString().replace(/(?<=url:"index.html",revision:")/, 'next');
  }
  return body;
}

/**
 * A proxy for the GET requests of `upstreamUrl` that can publish a release or go down. Playwright
 * cannot intercept the browser's check for a new service worker.
 */
export async function startDeployment(upstreamUrl: string) {
  let isNextReleasePublished = false;
  const server = createServer(async ({ url: path = '/' }, response) => {
    const upstream = await fetch(upstreamUrl + path);
    const body = Buffer.from(await upstream.arrayBuffer());
    for (const name of ['content-type', 'cache-control', 'content-security-policy']) {
      response.setHeader(name, upstream.headers.get(name) ?? '');
    }
    response.writeHead(upstream.status);
    response.end(isNextReleasePublished ? convertToNextRelease(path, body) : body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    publishNextRelease() {
      isNextReleasePublished = true;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
