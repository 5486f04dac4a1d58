import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { siteFiles } from './siteFiles';

const isWorker = (file: string) => path.posix.basename(file).startsWith('worker-');

/**
 * Expo addresses the site's files from the host's root. From here on the same build runs in any folder.
 * Expo's own `baseUrl` would fix one folder at build time.
 */
export function makeAddressesRelative(site: string): void {
  const files = siteFiles(site);
  for (const file of files.filter((name) => /\.(html|js)$/.test(name))) {
    // A worker's addresses count from its script, and all others from the page.
    const base = isWorker(file) ? path.posix.dirname(file) : '.';
    const text = readFileSync(path.join(site, file), 'utf8');
    const relative = text.replace(/"\/([^"\s]{1,300})"/g, (quoted, address: string) =>
      files.includes(address) ? `"./${path.posix.relative(base, address)}"` : quoted,
    );
    writeFileSync(path.join(site, file), relative);
  }
}
