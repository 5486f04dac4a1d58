import type { LinkingOptions } from '@react-navigation/native';

/** Screens enter the browser's history but not its address, so any static server can serve a reload. */
export const linking: LinkingOptions<object> = {
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};
