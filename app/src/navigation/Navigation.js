import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useEffect } from 'react';
import { Loading } from '../components/States';
import { useUser } from '../hooks';
import { routes as accountRoutes } from '../screens/auth/routes';
import { containerOptions } from './containerOptions';
import { signedOutLinking } from './linking';
import { fetchRestOfApp, SignedIn } from './restOfApp';

const EntryStack = createNativeStackNavigator();
const entryRoutes = accountRoutes.filter((route) => route.signedOut);
const entryLinking = signedOutLinking(entryRoutes);

export function Navigation() {
  const user = useUser();
  useEffect(() => fetchRestOfApp(), []);
  if (user) {
    return (
      <Suspense fallback={<Loading />}>
        <SignedIn key={user.id} role={user.role} />
      </Suspense>
    );
  }
  return (
    <NavigationContainer {...containerOptions} linking={entryLinking}>
      <EntryStack.Navigator initialRouteName="SignIn" screenOptions={{ headerShown: false }}>
        {entryRoutes.map(({ name, title, component }) => (
          <EntryStack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </EntryStack.Navigator>
    </NavigationContainer>
  );
}
