module.exports = {
  projects: ['<rootDir>/{core,server,mobile,dev}/jest*.config.js'],
  testTimeout: 30_000,
  // Each worker opens pools of ten connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
};
