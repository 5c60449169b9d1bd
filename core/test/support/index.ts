export * from './builders';
export * from './importFiles';
export * from './memoryStorage';
export * from './syncStandIns';
export * from './testLibrary';
