import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first: it builds no browser window for each test.
const programNames = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const macApplications = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string | undefined {
  const chosen: string | undefined = process.env.CHROMIUM_PATH;
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  const onPath = programNames.flatMap((name) => folders.map((folder) => join(folder, name)));
  const candidates = chosen ? [chosen] : [...onPath, ...macApplications];
  return candidates.find((path) => existsSync(path));
}

/** For Playwright's `chromium.launch`: the system's browser, kept from calling home. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}
