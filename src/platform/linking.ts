import type { LinkingOptions } from '@react-navigation/native';

/** Nothing links into the app, and the native stack handles the back button. */
export const linking: LinkingOptions<object> | undefined = undefined;
