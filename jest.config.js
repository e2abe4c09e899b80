function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${testMatch}/*.test.ts?(x)`],
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Tests run the React Compiler's output, as the app does.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  // test/unit has no platform-specific code, so it runs on one preset.
  projects: [createProject('ios', '**'), createProject('android', '{acceptance,device,screens}')],
};
