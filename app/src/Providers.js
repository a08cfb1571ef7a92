import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toasts } from './components/Toasts';

export function Providers({ store, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          {children}
          <Toasts />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
