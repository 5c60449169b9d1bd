import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Path prefixes, under node_modules, of Flow and TypeScript source that needs Expo's preset. */
const SOURCE_PACKAGES = [
  'react-native/',
  '@react-native/',
  'expo',
  '@expo',
  'react-native-.*(/jest/|\\.tsx?$)',
];

/** These only need converting to CommonJS, for which SWC is many times faster than Babel. */
const ES_MODULE_PACKAGES = [
  'react-native-(graph|mmkv|reanimated|view-shot|worklets)/lib/',
  '@shopify/react-native-skia',
  '@react-navigation',
  'standard-navigation',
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
  const [babelJest, presetOptions] = preset.transform[SCRIPT_PATTERN];
  const babelOptions = {
    ...presetOptions,
    presets: ['babel-preset-expo'],
    // The preset leaves `import()` to Metro.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  const transformedPackages = [...SOURCE_PACKAGES, ...ES_MODULE_PACKAGES];

  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES.join('|')}).*\\.m?js$`]: [
        '@swc/jest',
        {
          jsc: {
            parser: { syntax: 'ecmascript', jsx: true },
            transform: { react: { runtime: 'automatic' } },
          },
        },
      ],
      ...preset.transform,
      [SCRIPT_PATTERN]: [babelJest, babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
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
