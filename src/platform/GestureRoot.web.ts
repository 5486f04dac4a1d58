// A browser needs none, which keeps the library out of start-up.
export { Fragment as GestureRoot } from 'react';
