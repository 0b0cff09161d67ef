import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Renders content that starts off screen one frame later, so that the screen opens sooner. */
export function Deferred({ children }: { children: ReactNode }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isMounted ? children : null;
}
