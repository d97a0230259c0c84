import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Draws what lies further down a long screen just after its top, so that a tap is answered sooner. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const [topIsDrawn, setTopIsDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setTopIsDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return topIsDrawn ? children : null;
}
