const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
