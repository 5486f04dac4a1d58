import { useEffect, useState } from 'react';

type Loaded<Value> = { value?: Value; failed?: true };

/** The result of `load`, which must keep its identity for as long as the result holds. Empty meanwhile. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [result, setResult] = useState<Loaded<Value> & { load: unknown }>();
  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setResult({ load, value }),
      () => wanted && setResult({ load, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [load]);
  return result?.load === load ? result : {};
}
