import { AppRegistry } from 'react-native';
import { App } from './App';
import type { AppServices } from './services/appServices';
import { startApp } from './startApp';

/** The component name that MainActivity and AppDelegate load. */
export const APP_NAME = 'Tillside';

export function registerApp(services: AppServices): void {
  const { store } = startApp(services);
  const Root = () => <App services={services} store={store} />;
  AppRegistry.registerComponent(APP_NAME, () => Root);
}
