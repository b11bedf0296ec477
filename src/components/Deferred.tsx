import { startTransition, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a low-priority render after its parent's commit. For content that starts off screen. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const [isMounted, setMounted] = useState(false);
  useEffect(() => startTransition(() => setMounted(true)), []);
  return isMounted ? children : null;
}
