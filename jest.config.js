// These libraries ship only as ES modules, which Jest must transform.
const ES_MODULES =
  '@exodus|@noble|@scure|cheap-ruler|d3-|internmap|encoding-sniffer|flatbush|flatqueue|txml|uuid|cookie|fit-file-parser|@hookform';

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/__tests__/release/'],
  transform: { '\\.(tsx?|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
};

const screenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/nativeSetup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES}|@?react-native|@?expo|@react-navigation|standard-navigation)`,
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [nodeProject, screenProject('ios'), screenProject('android')],
};
