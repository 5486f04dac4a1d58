import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file of a built site, by its address from the site's root. */
export const siteFiles = (site: string): string[] =>
  readdirSync(site, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(path.join(site, file)).isFile())
    .map((file) => file.split(path.sep).join('/'))
    .sort();
