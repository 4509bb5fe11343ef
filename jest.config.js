const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@tests/(.*)$': '<rootDir>/tests/$1' };

/** Logic runs once, in plain Node. Screens (`.tsx`) run as each phone. */
module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      setupFiles: ['./tests/support/seed.ts'],
      // Looking these up through the sandbox's global takes longer than the arithmetic.
      sandboxInjectedGlobals: ['Math'],
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.test.tsx'],
      moduleNameMapper,
      setupFilesAfterEnv: ['./tests/phone/setup.ts'],
    })),
  ],
};
