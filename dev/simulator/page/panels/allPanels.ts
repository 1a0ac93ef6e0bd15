import { computerPanel } from './assistant/ComputerPanel';
import { customerCallPanel } from './calls/CustomerCallPanel';
import { customerChatPanel } from './inbox/CustomerChatPanel';
import { tillNoticesPanel } from './notices/TillNoticesPanel';
import type { Panel } from './panel';
import { tillPanel } from './shop/TillPanel';

export const allPanels: [Panel, ...Panel[]] = [
  customerChatPanel,
  tillPanel,
  customerCallPanel,
  tillNoticesPanel,
  computerPanel,
];
