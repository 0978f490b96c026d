import { createContext, useContext } from 'react';
import type { ChildProfile } from '@/shared/contracts/children';

export const ChildContext = createContext<ChildProfile | null>(null);

/** The child who is learning. Only for screens whose access is "child". */
export function useChild(): ChildProfile {
  const child = useContext(ChildContext);
  if (!child) throw new Error('This screen needs a chosen child');
  return child;
}
