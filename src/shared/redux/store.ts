import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppServices } from '../../services/appServices';
import { createMirror } from '../storage/mirror';
import { rootReducer } from './rootReducer';
import { serverApi } from './serverApi';
import type { ThunkServices } from './types';

export function createAppStore(services: AppServices) {
  const extraArgument: ThunkServices = {
    ...services,
    mirror: createMirror(services.device.storage),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The development checks walk every cached list on each action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(serverApi.middleware),
    // One Firestore snapshot reaches each listener in its own timer, and all of them share one render.
    // The default batches on animation frames, which stop in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: 0 } }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
