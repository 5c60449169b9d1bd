export * from './exportPlaysCsv';
