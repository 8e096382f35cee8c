import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App.js';

/** Starts the app. It hides the native splash screen once its database and fonts are ready. */
export function registerApp(services) {
  preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
