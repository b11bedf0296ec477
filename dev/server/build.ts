/** `npm run build:browser`: the production build that the browser tests and the benchmark run. */
import { cpSync, writeFileSync } from 'node:fs';
import Metro from 'metro';
import { buildCss, FONT_FOLDER, loadMetroConfig, pageFor } from './page';

const OUTPUT = 'dist/browser';

async function build(): Promise<void> {
  cpSync(FONT_FOLDER, OUTPUT, { recursive: true });
  const config = { ...(await loadMetroConfig()), reporter: { update: (): void => {} } };
  await Metro.runBuild(config, {
    entry: 'dev/index.tsx',
    platform: 'web',
    dev: false,
    minify: true,
    out: `${OUTPUT}/app.js`,
  });
  writeFileSync(`${OUTPUT}/app.css`, await buildCss());
  writeFileSync(`${OUTPUT}/index.html`, pageFor('app.js'));
}

build().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
