export * from './builders';
export * from './memoryStorage';
export * from './testLibrary';
