const [nodeProject] = require('./jest.config').projects;

// These tests read what `npm run build` wrote, and generate the native projects.
module.exports = {
  ...nodeProject,
  displayName: 'release',
  testMatch: ['<rootDir>/__tests__/release/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 600_000,
  maxWorkers: 1,
};
