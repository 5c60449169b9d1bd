export * from './backend';
export * from './postgresStore';
export * from './scratchDatabase';
export * from './serverProcess';
export * from './smtpListener';
export * from './units';
