export * from './ImportError';
export * from './notices';
export * from './progress';
export * from './source';
