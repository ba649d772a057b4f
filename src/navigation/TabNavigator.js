import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon.js';
import { ROUTES } from '../constants/routes.js';
import { HomeScreen } from '../screens/Home/HomeScreen.js';
import { MyBarsScreen } from '../screens/MyBars/MyBarsScreen.js';
import { ProfileScreen } from '../screens/Profile/ProfileScreen.js';
import { SearchScreen } from '../screens/Search/SearchScreen.js';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  {
    name: ROUTES.home,
    component: HomeScreen,
    title: 'Home',
    icon: 'home-variant-outline',
    focusedIcon: 'home-variant',
  },
  {
    name: ROUTES.search,
    component: SearchScreen,
    title: 'Search',
    icon: 'magnify',
    focusedIcon: 'magnify',
  },
  {
    name: ROUTES.myBars,
    component: MyBarsScreen,
    title: 'My Bars',
    icon: 'bookmark-multiple-outline',
    focusedIcon: 'bookmark-multiple',
  },
  {
    name: ROUTES.profile,
    component: ProfileScreen,
    title: 'Profile',
    icon: 'account-circle-outline',
    focusedIcon: 'account-circle',
  },
];

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: fonts.labelSmall,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.surface,
          borderTopWidth: 0,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, component, title, icon, focusedIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? focusedIcon : icon} size={25} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
