// Adds to the 2022 command-line VM only what the app has on a phone. Anything else that the core
// or its dependencies reach for must fail here.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

declare const print: (...values: unknown[]) => void;

Object.assign(globalThis, {
  // Installed by Expo.
  TextDecoder,
  // Installed by React Native. The xlsx reader uses Blob only in an `instanceof` test.
  Blob: function Blob() {},
  console: { log: print, warn: print, error: print },
});

// The rest is built into the Hermes that React Native ships.
class Utf8Encoder {
  encode(text: string): Uint8Array {
    const byteString = unescape(encodeURIComponent(text));
    return Uint8Array.from(byteString, (character) => character.charCodeAt(0));
  }
}
Object.assign(globalThis, { TextEncoder: Utf8Encoder });

for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    value(this: ArrayLike<unknown>, index: number) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
