const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: '<rootDir>/test/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, preset: 'jest-expo/ios', testMatch: ['<rootDir>/test/**/*.test.ts?(x)'] },
    {
      ...sharedOptions,
      preset: 'jest-expo/android',
      // test/unit has no platform-specific code, so it runs on one preset.
      testMatch: ['<rootDir>/test/{acceptance,device,screens}/**/*.test.ts?(x)'],
    },
  ],
};
