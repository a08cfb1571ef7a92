import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './src/App';
import { createAppStore } from './src/store/createAppStore';
import { restoreSession } from './src/store/session';

SplashScreen.preventAutoHideAsync();

const store = createAppStore();
store.dispatch(restoreSession());

registerRootComponent(() => <App store={store} />);
