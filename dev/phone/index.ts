import 'react-native-get-random-values';
import { registerApp } from '../../src/registerApp';
import { createPhoneSettings } from '../../src/services/backend/firebase/phoneSettings';
import { createNativeDevice } from '../../src/services/device/native';
import { createEmulatorBackend } from '../createEmulatorBackend';
import { PLATFORM_API_URL } from '../environment';

const device = createNativeDevice({ reachabilityUrl: PLATFORM_API_URL });

registerApp({ backend: createEmulatorBackend(createPhoneSettings(device.storage)), device });
