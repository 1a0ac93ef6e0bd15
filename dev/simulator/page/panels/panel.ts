import type { ComponentType } from 'react';
import type { TrafficRecord } from '../../models';

export interface PanelProps {
  businessId: string;
  /** The business's traffic, oldest first, kept live. A panel derives its state from it. */
  traffic: TrafficRecord[];
}

export interface Panel {
  title: string;
  description: string;
  Component: ComponentType<PanelProps>;
}
