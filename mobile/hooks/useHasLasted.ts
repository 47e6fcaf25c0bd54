import { useEffect, useState } from 'react';

/** Whether a condition has held for this long without a break. */
export function useHasLasted(ms: number, holds = true): boolean {
  const [hasLasted, setLasted] = useState(false);
  if (hasLasted && !holds) setLasted(false);
  useEffect(() => {
    if (!holds) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => clearTimeout(timer);
  }, [ms, holds]);
  return hasLasted && holds;
}
