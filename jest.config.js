const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
});

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  maxWorkers: '100%',
  testTimeout: 120_000,
};
