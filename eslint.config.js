const reactNative = require('@react-native/eslint-config/flat');

const standIns = {
  regex: '(^|/)(dev|test|bench)(/|$)',
  message: 'Source never imports stand-ins: an entry point hands them in.',
};
const serverCode = { regex: '(^|/)server(/|$)', message: 'Share code through core.' };
const phoneCode = { regex: '(^|/)mobile(/|$)|^react', message: 'Share code through core.' };
const nodeCode = { regex: '^(node:|pg$|express$)', message: 'This code also runs on the phone.' };
const deviceLibraries = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-ml-kit/*',
    'react-native-config',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-map-clustering',
    'react-native-maps',
    '**/device/native',
  ],
  message: 'Only device/native talks to the device. Use its interface through useDevice().',
};
const wholeLibraries = {
  regex: '^(date-fns|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Import the one function or icon: Metro would bundle the whole library.',
};
const layers = (names, message) => ({
  regex: `^(\\.\\./)+(${names})(/|$)`,
  allowTypeImports: true,
  message,
});

const onServer = [standIns, phoneCode];
const onDevice = [standIns, serverCode, nodeCode, wholeLibraries];
const onPhone = [...onDevice, deviceLibraries];

const forbid = (files, ...patterns) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns: patterns.flat() }] },
});

module.exports = [
  { ignores: ['**/dist', '.dev', 'mobile/android', 'mobile/ios', 'test-results', 'test/scratch'] },
  // The project holds no Flow code.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    languageOptions: { ecmaVersion: 'latest', globals: { Buffer: 'readonly' } },
    rules: { 'no-void': ['error', { allowAsStatement: true }] },
  },
  {
    files: ['{core,server,mobile}/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // There is no React here, and a test's useServer() is no hook.
  {
    files: ['server/**', 'test/**', 'bench/**', 'mobile/test/offline/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  forbid('core/src/**/*.ts', standIns, serverCode, phoneCode, nodeCode),
  forbid('server/src/**/*.ts', onServer),
  forbid('server/src/routes/**/*.ts', onServer, layers('db', 'A route calls a service.')),
  forbid(
    'server/src/services/**/*.ts',
    onServer,
    layers('routes|middleware', 'A service knows no HTTP.'),
  ),
  forbid(
    'server/src/db/**/*.ts',
    onServer,
    layers('routes|services|middleware', 'db/ holds only SQL.'),
  ),
  forbid('mobile/src/**/*.{ts,tsx}', onPhone),
  forbid(
    'mobile/src/{screens,components}/**/*.{ts,tsx}',
    onPhone,
    layers('lib|offline|store', 'Go through a hook.'),
  ),
  forbid(
    'mobile/src/offline/**/*.ts',
    onPhone,
    layers('hooks|screens|components', 'Data goes one way.'),
  ),
  forbid(
    'mobile/src/lib/**/*.ts',
    onPhone,
    layers('offline|hooks|screens|components', 'Data goes one way.'),
  ),
  forbid('mobile/{index.js,src/device/native/**/*.{ts,tsx}}', onDevice),
];
