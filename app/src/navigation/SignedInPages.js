import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useWindowDimensions } from 'react-native';
import { CrashGuard } from '../components/CrashGuard';
import { palette, sizes, widths } from '../constants/tokens';
import { useWide } from '../hooks';
import { useBackgroundWork } from '../hooks/useBackgroundWork';
import { offlineEndpoints } from './areas';
import { PageHeader } from './PageHeader';
import { SideMenu } from './SideMenu';

const Drawer = createDrawerNavigator();
const PageStack = createNativeStackNavigator();

const guarded = ({ children }) => <CrashGuard>{children}</CrashGuard>;

const optionsFor = ({ title, drawer }) => ({
  title,
  header({ navigation, route, options, back }) {
    const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key);
    return (
      <PageHeader
        navigation={navigation}
        title={options.title}
        topLevel={!back || (Boolean(drawer) && depth === 1)}
      />
    );
  },
});

/** One stack holds every page, inside the drawer, so that a wide screen keeps its menu beside a record. */
export function SignedInPages({ routes }) {
  useBackgroundWork(offlineEndpoints);
  const wide = useWide();
  const { width } = useWindowDimensions();
  const drawerOptions = {
    headerShown: false,
    // The left edge belongs to the system's Back gesture.
    swipeEnabled: false,
    drawerType: wide ? 'permanent' : 'front',
    overlayColor: palette.scrim,
    drawerStyle: {
      width: wide ? widths.sidebar : Math.min(widths.drawer, width - sizes.header),
      backgroundColor: palette.brandPressed,
      borderRightWidth: 0,
      borderTopRightRadius: 0,
      borderBottomRightRadius: 0,
    },
  };

  return (
    <Drawer.Navigator
      screenOptions={drawerOptions}
      drawerContent={(props) => <SideMenu {...props} routes={routes} />}
    >
      <Drawer.Screen name="Pages">
        {() => (
          <PageStack.Navigator initialRouteName="Home" screenLayout={guarded}>
            {routes.map((route) => (
              <PageStack.Screen
                key={route.name}
                name={route.name}
                component={route.component}
                options={optionsFor(route)}
                getId={({ params }) => params?.id}
              />
            ))}
          </PageStack.Navigator>
        )}
      </Drawer.Screen>
    </Drawer.Navigator>
  );
}
