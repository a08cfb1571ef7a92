import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { palette } from '../constants/tokens';
import { useUser } from '../hooks';
import { routesFor, signedOutRoutes } from './areas';
import { signedInLinking, signedOutLinking } from './linking';
import { SignedInPages } from './SignedInPages';

const EntryStack = createNativeStackNavigator();
const entryLinking = signedOutLinking(signedOutRoutes);

const shared = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: palette.brand, background: palette.page, text: palette.text },
  },
  documentTitle: { formatter: (options) => [options?.title, 'Sales Audit'].filter(Boolean).join(' · ') },
};

function SignedIn({ role }) {
  const routes = useMemo(() => routesFor({ role }), [role]);
  const linking = useMemo(() => signedInLinking(routes), [routes]);
  return (
    <NavigationContainer {...shared} linking={linking}>
      <SignedInPages routes={routes} />
    </NavigationContainer>
  );
}

export function Navigation() {
  const user = useUser();
  if (user) return <SignedIn key={user.id} role={user.role} />;
  return (
    <NavigationContainer {...shared} linking={entryLinking}>
      <EntryStack.Navigator initialRouteName="SignIn" screenOptions={{ headerShown: false }}>
        {signedOutRoutes.map(({ name, title, component }) => (
          <EntryStack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </EntryStack.Navigator>
    </NavigationContainer>
  );
}
