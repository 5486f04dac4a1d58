const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const scripts = '\\.[jt]sx?$';
// Jest runs CommonJS, where `import()` has to become `require`.
const plugins = ['@babel/plugin-transform-dynamic-import'];

// These are published only as ES modules.
const esModules = 'fast-png|iobuffer';

function phone(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = transform[scripts];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    moduleNameMapper,
    transform: { [scripts]: [transformer, { ...options, plugins }] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esModules}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  };
}

module.exports = {
  // A suite's first test also compiles whatever the app loads lazily, which on a cold cache is most of it.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,scripts,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
      moduleNameMapper,
      transform: { [scripts]: ['babel-jest', { plugins }] },
      transformIgnorePatterns: [`/node_modules/(?!${esModules})`],
    },
    phone('ios'),
    phone('android'),
  ],
};
