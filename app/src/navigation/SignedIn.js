import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { routesFor } from './areas';
import { containerOptions } from './containerOptions';
import { signedInLinking } from './linking';
import { SignedInPages } from './SignedInPages';

export default function SignedIn({ role }) {
  const routes = useMemo(() => routesFor({ role }), [role]);
  const linking = useMemo(() => signedInLinking(routes), [routes]);
  return (
    <NavigationContainer {...containerOptions} linking={linking}>
      <SignedInPages routes={routes} />
    </NavigationContainer>
  );
}
