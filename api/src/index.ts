export * from './httpAuthClient';
export * from './httpSyncTransport';
export * from './schemas';
export { HTTP_STATUS, type HttpClientOptions, REQUEST_TIMEOUT_MS } from './sendRequest';
