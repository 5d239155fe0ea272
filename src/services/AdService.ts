import type { ComponentType } from 'react';

export interface AdService {
  /** Renders one ad as a row of a cluster list. */
  AdCard: ComponentType;
}
