import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toasts } from './components/Toasts';

export function Providers({ store, children }) {
  return (
    <SafeAreaProvider>
      <Provider store={store}>
        {children}
        <Toasts />
      </Provider>
    </SafeAreaProvider>
  );
}
