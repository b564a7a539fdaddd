import { ThemeProvider } from '@rneui/themed';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { i18n } from '../i18n/i18n';
import { themes } from '../theme';
import { SheetProvider } from './sheets/SheetProvider';
import { ToastHost } from './Toast';

/** What every shared component needs above it, inside a SafeAreaProvider. */
export function AppProviders({ themeMode = 'light', children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider theme={themes[themeMode]}>
            <SheetProvider>{children}</SheetProvider>
            <ToastHost />
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
