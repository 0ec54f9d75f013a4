// Jest runs CommonJS, so Babel must also transform these packages.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  'jest-expo',
  '@wuba',
  '@shopify',
  '@formatjs',
  '@noble',
  '@jsamr',
  'd3-',
  'echarts',
  'zrender',
  'ky',
  'lucide-react-native',
  'marked',
  'github-slugger',
  'react-error-boundary',
  'uuid',
  'standard-navigation',
];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.tsx', `<rootDir>/test/*.${platform}-test.tsx`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/globals.cjs'],
    setupFilesAfterEnv: ['<rootDir>/test/query-timers.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  })),
};
