import { createContext, use, useEffect, useState, type ReactNode } from 'react';

const Painted = createContext(false);

type Props = { children: ReactNode };

/** Goes around the app's screens, and notes when the first of them has been handed over to paint. */
export function FirstPaint({ children }: Props): ReactNode {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setPainted(true));
    return () => clearTimeout(timeout);
  }, []);
  return <Painted value={painted}>{children}</Painted>;
}

/** Keeps its content, and the code behind it, out of the app's start. */
export function AfterFirstPaint({ children }: Props): ReactNode {
  return use(Painted) && children;
}
