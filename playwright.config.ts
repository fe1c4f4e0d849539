import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/support/chromium';

const BUILD_PORT = Number(process.env.E2E_PORT ?? 4280);
const DEV_SERVER_PORT = BUILD_PORT + 1;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
  },
  projects: [
    {
      name: 'dev server',
      testMatch: 'devServer.spec.ts',
      use: { baseURL: `http://127.0.0.1:${DEV_SERVER_PORT}` },
    },
    {
      name: 'build',
      testIgnore: 'devServer.spec.ts',
      use: { baseURL: `http://127.0.0.1:${BUILD_PORT}` },
    },
  ],
  webServer: [
    {
      command: `vite build --logLevel error && vite preview --port ${BUILD_PORT} --strictPort`,
      port: BUILD_PORT,
    },
    {
      command: `vite --port ${DEV_SERVER_PORT} --strictPort`,
      port: DEV_SERVER_PORT,
    },
  ],
});
