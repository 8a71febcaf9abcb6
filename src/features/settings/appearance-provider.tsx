import { ThemeProvider } from '@shopify/restyle';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/services';
import { darkTheme, lightTheme } from '@/ui/theme';

import { useSettings } from './settings-store';

/** Applies the language and theme settings, and follows the device where they are "system". */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { setColorScheme } = useServices();
  const languageSetting = useSettings((settings) => settings.language);
  const themeSetting = useSettings((settings) => settings.theme);
  const [deviceLocale] = useLocales();
  const deviceScheme = useColorScheme();

  const deviceLanguage = deviceLocale.languageCode === 'de' ? 'de' : 'en';
  const language = languageSetting === 'system' ? deviceLanguage : languageSetting;
  const isDark = (themeSetting === 'system' ? deviceScheme : themeSetting) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useLayoutEffect(() => setColorScheme(themeSetting), [setColorScheme, themeSetting]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
