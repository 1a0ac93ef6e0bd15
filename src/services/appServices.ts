import type { Backend } from './backend/backend';
import type { DeviceServices } from './device';

/** Everything outside the app's own code. An entry point or a test supplies it. */
export interface AppServices {
  backend: Backend;
  device: DeviceServices;
}
