import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { useBackgroundWork } from '../hooks/useBackgroundWork';
import { Providers } from '../Providers';
import { startDevice } from './device';

const Pages = createNativeStackNavigator();
const Earlier = () => null;
const NO_ENDPOINTS = [];

function BackgroundWork() {
  useBackgroundWork(NO_ENDPOINTS);
  return null;
}

/** One screen, alone. `opened` collects the `{ name, params }` of the screens that it tries to open. */
export async function renderScreen(Screen, { params, ...options } = {}) {
  const device = await startDevice(options);
  const opened = [];
  await renderAsync(
    <Providers store={device.store}>
      {options.user !== null && <BackgroundWork />}
      <NavigationContainer
        initialState={{ routes: [{ name: 'Earlier' }, { name: 'Tested', params }] }}
        onUnhandledAction={({ payload }) => opened.push({ name: payload?.name, params: payload?.params })}
      >
        <Pages.Navigator screenOptions={{ headerShown: false }}>
          <Pages.Screen name="Earlier" component={Earlier} />
          <Pages.Screen name="Tested" component={Screen} />
        </Pages.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  return { ...device, opened };
}
