import path from 'node:path';

/** Filled by `npm run templates`. The web build serves it, and the phone's takes its files as assets. */
export const fontsFolder = path.join(__dirname, '../../public/fonts');
