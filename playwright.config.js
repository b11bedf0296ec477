const { defineConfig } = require('@playwright/test');
const { chromiumOptions } = require('./dev/server/chromium');

const port = Number(process.env.E2E_PORT || 8765);

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: `sirv dist/browser --quiet --host 127.0.0.1 --port ${port}`,
    port,
    env: { HOST: '127.0.0.1', PORT: String(port) },
  },
});
