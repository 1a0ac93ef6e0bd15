import { computerPanel } from './assistant/ComputerPanel';
import { customerCallPanel } from './calls/CustomerCallPanel';
import { customerChatPanel } from './inbox/CustomerChatPanel';
import { tillNoticesPanel } from './notices/TillNoticesPanel';
import type { Panel } from './panel';

export const allPanels: [Panel, ...Panel[]] = [
  customerChatPanel,
  customerCallPanel,
  tillNoticesPanel,
  computerPanel,
];
