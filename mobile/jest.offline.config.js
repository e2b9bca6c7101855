/** The phone's data layer on plain Node, against the real server. */
module.exports = {
  ...require('../jest.node-preset'),
  displayName: 'offline',
  testMatch: ['<rootDir>/test/offline/**/*.test.ts'],
  globalSetup: '<rootDir>/../server/test/support/prepareTemplate.ts',
};
