import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { CrashGuard } from './components/CrashGuard';
import { Navigation } from './navigation/Navigation';
import { fontFiles } from './platform/fonts';
import { Providers } from './Providers';

function WhenReady() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restored = useSelector((state) => state.session.restored);
  const ready = restored && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (ready) SplashScreen.hideAsync();
  }, [ready]);

  return ready ? <Navigation /> : null;
}

export function App({ store }) {
  return (
    <Providers store={store}>
      <StatusBar style="light" />
      <CrashGuard>
        <WhenReady />
      </CrashGuard>
    </Providers>
  );
}
