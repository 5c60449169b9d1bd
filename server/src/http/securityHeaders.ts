import type { FastifyHelmetOptions } from '@fastify/helmet';
import { COVER_ORIGIN } from '@tracker/core/model';

const IMAGE_SOURCES = ["'self'", 'blob:', 'data:', COVER_ORIGIN];

export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    // The defaults include upgrade-insecure-requests, which breaks the app over plain HTTP.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // CanvasKit, which draws the graphs, is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web inserts its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: IMAGE_SOURCES,
      connectSrc: IMAGE_SOURCES,
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
};
