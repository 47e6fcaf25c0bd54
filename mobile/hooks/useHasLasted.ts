import { useEffect, useState } from 'react';

/** Whether the component has been on screen for this long. */
export function useHasLasted(ms: number): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasLasted;
}
