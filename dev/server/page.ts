/** What the dev server and the production browser build share: the page, its CSS and Metro's config. */
import { readFileSync } from 'node:fs';
import Metro from 'metro';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';
import { fonts } from '../../src/theme/tokens';

export const FONT_FOLDER = 'assets/fonts';

export const loadMetroConfig = (port?: number): ReturnType<typeof Metro.loadConfig> =>
  Metro.loadConfig({ config: 'dev/metro.config.js', port });

export async function buildCss(): Promise<string> {
  const app = await postcss([tailwindcss]).process(readFileSync('global.css'), { from: 'global.css' });
  const faces = Object.values(fonts).map(name => `@font-face { font-family: '${name}'; src: url(${name}.ttf); }`);
  return [...faces, app.css, readFileSync('dev/browser/page.css', 'utf8')].join('\n');
}

export const pageFor = (script: string): string => `<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>アキザクラ</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="app.css" />
  </head>
  <body>
    <main id="root"><p class="waiting">読み込んでいます…</p></main>
    <script defer src="${script}"></script>
  </body>
</html>
`;
