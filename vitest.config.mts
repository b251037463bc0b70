import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Screen tests end in .test.tsx and run in Jest.
    include: ['{domain,server,mobile,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
