import { useLayoutEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppProviders } from './components/AppProviders';
import { DataProvider } from './hooks/DataProvider';
import { usePreferences } from './hooks/usePreferences';
import { useServices } from './hooks/useServices';
import { i18n, matchLanguage } from './i18n/i18n';
import { SessionSwitch } from './navigation/SessionSwitch';

function PreferenceProviders({ children }) {
  const { device } = useServices();
  const { preferences } = usePreferences();
  const systemThemeMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeMode =
    preferences.theme === 'system' ? systemThemeMode : preferences.theme;
  const language = preferences.language ?? matchLanguage(device.getLanguage());

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <AppProviders themeMode={themeMode}>{children}</AppProviders>;
}

/** `services` holds everything that touches the device; see docs/architecture.md. */
export function App({ services }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <DataProvider services={services}>
        <PreferenceProviders>
          <SessionSwitch />
        </PreferenceProviders>
      </DataProvider>
    </SafeAreaProvider>
  );
}
