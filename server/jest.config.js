module.exports = {
  ...require('../jest.node-preset'),
  displayName: 'server',
  globalSetup: '<rootDir>/test/support/prepareTemplate.ts',
};
