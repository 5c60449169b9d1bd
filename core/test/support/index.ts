export * from './builders';
export * from './memoryStorage';
export * from './syncStandIns';
export * from './testLibrary';
