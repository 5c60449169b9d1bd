export * from './backend';
export * from './scratchDatabase';
export * from './serverProcess';
export * from './smtpListener';
