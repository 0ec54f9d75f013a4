import type { ReactNode } from 'react';

export function DietSection(): ReactNode {
  return null;
}
