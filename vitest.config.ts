import { defineConfig } from 'vitest/config';
import { testClockEnvironment } from './scripts/test-clock.mjs';

// The processes that run the tests inherit this.
Object.assign(process.env, testClockEnvironment(), { LC_ALL: 'en_US.UTF-8' });

export default defineConfig({
  cacheDir: '.cache/vite',
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    testTimeout: 30_000,
    hookTimeout: 30_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{server,src/models,scripts,bench}/**/*.test.ts'],
          // Loading the server afresh for each file would take as long as the tests do.
          isolate: false,
          setupFiles: 'scripts/vitest/server.testing.ts',
          globalSetup: ['scripts/vitest/bundle-workers.ts', 'scripts/vitest/consequences.ts'],
        },
      },
      {
        extends: true,
        esbuild: { tsconfigRaw: { compilerOptions: { experimentalDecorators: true } } },
        test: {
          name: 'app',
          environment: 'jsdom',
          include: ['src/**/*.test.ts'],
          exclude: ['src/models/**'],
          setupFiles: 'scripts/vitest/angular.testing.ts',
          // Ionic's modules import folders and files without extensions, which Node.js cannot resolve.
          server: { deps: { inline: [/@ionic\//, /ionicons/] } },
        },
      },
    ],
  },
});
