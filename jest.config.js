module.exports = {
  roots: ['<rootDir>/test'],
  maxWorkers: '100%',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Looking these up through the sandbox dominates the time of the topic checks.
  sandboxInjectedGlobals: [
    'Math',
    'Number',
    'Object',
    'Array',
    'String',
    'JSON',
  ],
};
