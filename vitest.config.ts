import { defineConfig } from 'vitest/config';

const onStack = { globalSetup: 'test/support/start-stack.ts', testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['supabase/functions/**/*.test.ts', 'test/docs/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      { test: { ...onStack, name: 'integration', include: ['test/integration/**/*.test.ts'] } },
      {
        test: {
          ...onStack,
          name: 'queue',
          include: ['test/queue/**/*.test.ts'],
          setupFiles: 'test/support/empty-database.ts',
          fileParallelism: false,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
