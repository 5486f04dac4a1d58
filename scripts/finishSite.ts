// Follows Expo's web export: makes the site run from any folder, and with no network.
import { makeAddressesRelative } from './site/makeAddressesRelative';
import { writeServiceWorker } from './site/writeServiceWorker';

const SITE = 'dist/web';

makeAddressesRelative(SITE);
writeServiceWorker(SITE);
