import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { TimeZoneContext } from '../hooks/useFormatters';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { useColors, useIsDark } from '../theme';
import { routes } from './routes';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function useNavigationTheme() {
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [background, baseTheme],
  );
}

export function AppNavigator() {
  const { navigatorOptions } = useServices();
  const settings = useSettings();
  const theme = useNavigationTheme();
  return (
    <TimeZoneContext value={settings?.timeZone}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator
          initialRouteName="Home"
          screenOptions={SCREEN_OPTIONS}
          {...navigatorOptions}
        >
          {routes.map(route => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </TimeZoneContext>
  );
}
