import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,scripts,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
