/** `npm run dev`: serves the app on 127.0.0.1. Edits show when the page is reloaded. */
import type { IncomingMessage, ServerResponse } from 'node:http';
import Metro from 'metro';
import sirv from 'sirv';
import { buildCss, FONT_FOLDER, loadMetroConfig, pageFor } from './page';

const HOST = '127.0.0.1';
const BUNDLE = '/dev/index.bundle?platform=web&dev=true';
const port = Number(process.env.PORT || 8080);
const address = `http://${HOST}:${port}`;

function page(request: IncomingMessage, response: ServerResponse, next: (error?: unknown) => void): void {
  const send = (type: string, body: string): ServerResponse =>
    response.writeHead(200, { 'Content-Type': `${type}; charset=utf-8` }).end(body);
  const [path] = (request.url ?? '').split('?');
  if (path === '/') send('text/html', pageFor(BUNDLE));
  else if (path === '/app.css') buildCss().then(css => send('text/css', css), next);
  else next();
}

async function serve(): Promise<void> {
  const config = await loadMetroConfig(port);
  let files = 0;
  const reporter: typeof config.reporter = {
    update: event => {
      if (event.type === 'bundle_transform_progressed') files = event.transformedFileCount;
      if (event.type === 'bundling_error') console.error(event.error.message);
    },
  };
  await Metro.runServer(
    { ...config, reporter },
    { host: HOST, unstable_extraMiddleware: [page, sirv(FONT_FOLDER, { etag: true })] },
  );

  console.log(`Akizakura is at ${address}\nBuilding. The first build takes a minute or two.`);
  const progress = setInterval(() => console.log(`  ${files} files built`), 3000);
  const { ok } = await fetch(address + BUNDLE, { method: 'HEAD' }).finally(() => clearInterval(progress));
  console.log(ok ? `Ready: ${address}` : 'The build failed. Mend it and reload the page.');
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
