export * from './serializeBackup';
