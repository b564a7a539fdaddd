const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'logic'),
  displayName: 'faults',
  rootDir: '../..',
  testRegex: 'test/faults/.*\\.scenario\\.js$',
  testTimeout: 20 * 60 * 1000,
};
