import { useEffect, useState } from 'react';

const BRIEF_MS = 300;

/** True while a first wait is still too short to be worth a spinner. */
export function useIsBriefWait(isWaiting: boolean): boolean {
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsLong(true), BRIEF_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return isWaiting && !isLong;
}
