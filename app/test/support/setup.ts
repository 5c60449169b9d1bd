// With Nitro stubbed, react-native-mmkv supplies its own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));

// jest-expo's stub of this module returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// `installMmkvDisk` supplies the instance.
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
