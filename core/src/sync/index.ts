export * from './authClient';
export * from './transport';
