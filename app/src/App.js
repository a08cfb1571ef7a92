import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { CrashGuard } from './components/CrashGuard';
import { Navigation } from './navigation/Navigation';
import { Providers } from './Providers';

function WhenReady() {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...MaterialIcons.font,
  });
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
