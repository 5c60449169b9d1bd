// MMKV opens on the JavaScript thread, so a phone has nothing to start early.
export {};
