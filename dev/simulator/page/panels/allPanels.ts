import { customerChatPanel } from './inbox/CustomerChatPanel';
import type { Panel } from './panel';

export const allPanels: [Panel, ...Panel[]] = [customerChatPanel];
