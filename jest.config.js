const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
  moduleNameMapper,
});

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,scripts,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
