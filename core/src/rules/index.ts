export * from './decimal';
export * from './formFields';
export * from './period';
export * from './playerCount';
export * from './ranking';
export * from './score';
export * from './text';
export * from './winRate';
