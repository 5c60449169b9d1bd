import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

const BABEL_OPTIONS = {
  presets: ['babel-preset-expo'],
  // The preset leaves `import()` to Metro.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

/** Prefixes of what ships as ES modules or source. Transforming is most of a cold run's time. */
const TRANSFORMED_PACKAGES = [
  'react-native/',
  'react-native-(graph|mmkv|reanimated|view-shot|worklets)',
  'react-native-.*/jest/',
  'react-native-.*\\.tsx?$',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/react-native-skia',
  'lucide-react-native',
  'color',
  'immer',
  'uuid',
  'p-limit',
  'yocto-queue',
  'htmlparser2',
  'entities',
  'dom',
];

function createProject({ watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  const babel = [transformer, { ...options, ...BABEL_OPTIONS }];
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    transform: { ...preset.transform, [SCRIPT_PATTERN]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    clearMocks: true,
    // React Native's environment sets these itself, but Skia's does not.
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

export default {
  projects: [iosPreset, androidPreset].map(createProject),
  // With a cold cache, a test transforms each lazily loaded module before it can run.
  testTimeout: 180_000,
};
