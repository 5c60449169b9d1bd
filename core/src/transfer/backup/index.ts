export { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../limits';
export * from './serializeBackup';
