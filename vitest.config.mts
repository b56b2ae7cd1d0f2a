import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const againstEmulators = {
  setupFiles: ['test/support/emulatorSetup.ts'],
  // The emulator can corrupt a gRPC listen stream, and the SDK then reconnects after up to 90 s.
  testTimeout: 240_000,
  hookTimeout: 240_000,
};

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./', import.meta.url)) } },
  test: {
    exclude: ['**/node_modules/**', '**/dist/**', 'dev/.state/**'],
    // Importing the Firebase SDKs again for every file would take longer than the tests.
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['test/{rules,functions,native,e2e}/**'],
          // They share the processor with the emulators' start and the web build.
          testTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: { name: 'rules', include: ['test/rules/**/*.test.ts'], ...againstEmulators },
      },
      {
        extends: true,
        test: { name: 'functions', include: ['test/functions/**/*.test.ts'], ...againstEmulators },
      },
    ],
  },
});
