const { projects, ...globalOptions } = require('../../jest.config');

module.exports = {
  ...globalOptions,
  ...projects.find(({ displayName }) => displayName === 'browser'),
  displayName: 'screenshots',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/screenshots/*.states.ts'],
};
