module.exports = {
  projects: ['<rootDir>/{core,server,mobile,dev}/jest*.config.js'],
  testTimeout: 30_000,
};
