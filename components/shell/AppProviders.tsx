import { useLocales } from 'expo-localization';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DialogProvider } from '@/components/ui/DialogHost';
import { useAppSelector } from '@/hooks/store';
import { getI18n, pickLanguage } from '@/lib/i18n/i18n';
import { I18nContext } from '@/lib/i18n/useTranslation';
import { applyPageTheme } from '@/lib/platform/pageTheme';
import { selectTheme } from '@/lib/store/selectors';
import { createPalette } from '@/lib/theme/palette';
import { createPaperTheme } from '@/lib/theme/paperTheme';
import { COLUMN_WIDTH } from '@/lib/theme/tokens';

/** Gives everything inside its language and theme, in one centred column. */
export function AppProviders({ children }: { children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  const color = useAppSelector((state) => selectTheme(state).themeColor);
  const tone = useAppSelector((state) => selectTheme(state).themeTone);
  const language = pickLanguage(useLocales().map(({ languageCode }) => languageCode));
  const i18n = getI18n(language);
  const theme = createPaperTheme(createPalette(color, tone, dark));
  const { background } = theme.colors;

  useEffect(
    () => applyPageTheme({ background, dark, language, title: i18n.t('common.appName') }),
    [background, dark, language, i18n],
  );
  useEffect(() => hideSplash(), []);

  return (
    <I18nContext value={i18n}>
      <PaperProvider theme={theme}>
        <NavigationThemeProvider
          value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }}
        >
          <StatusBar style={dark ? 'light' : 'dark'} />
          <View style={styles.column}>
            <DialogProvider>{children}</DialogProvider>
          </View>
        </NavigationThemeProvider>
      </PaperProvider>
    </I18nContext>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    // A browser scrolls a merely hidden overflow on focus, which would lift a sheet off the bottom.
    overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden',
  },
});
