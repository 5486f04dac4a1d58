import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { siteFiles } from './siteFiles';

const WORKER = 'serviceWorker.js';

export function writeServiceWorker(site: string): void {
  const entries = siteFiles(site)
    .filter((url) => url !== WORKER)
    .map((url) => {
      const hash = createHash('sha256')
        .update(readFileSync(path.join(site, url)))
        .digest();
      // With `integrity`, a half-uploaded site or a stale proxy fails the update and cannot mix versions.
      return { url, revision: hash.toString('hex', 0, 8), integrity: `sha256-${hash.toString('base64')}` };
    });
  buildSync({
    entryPoints: [path.join(__dirname, '../../src/serviceWorker.ts')],
    outfile: path.join(site, WORKER),
    bundle: true,
    minify: true,
    define: { SITE_FILES: JSON.stringify(entries), 'process.env.NODE_ENV': '"production"' },
  });
}
