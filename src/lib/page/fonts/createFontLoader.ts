import type { Fonts } from '@/types/marks';

export type FontLoader = (files: string[]) => Promise<Fonts>;

/**
 * Reads each file once. One that cannot be read, in a browser that has just gone offline say, is left out
 * and tried again next time: its few characters are then drawn in a font of the system.
 */
export function createFontLoader(read: (file: string) => Promise<string>): FontLoader {
  const loads = new Map<string, Promise<Fonts>>();

  function load(file: string) {
    const loading =
      loads.get(file) ??
      read(file).then(
        (font) => ({ [file]: font }),
        () => {
          loads.delete(file);
          return {};
        },
      );
    loads.set(file, loading);
    return loading;
  }

  return async (files) => Object.assign({}, ...(await Promise.all(files.map(load))));
}
