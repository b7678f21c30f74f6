import type { PropsWithChildren, ReactNode } from 'react';

export function SendQueueProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
