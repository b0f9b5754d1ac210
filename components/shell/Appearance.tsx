import { useLocales } from 'expo-localization';
import { DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';

import { IconFont } from '@/components/ui/Icon';
import { useSelect } from '@/hooks/useStore';
import { DEFAULT_THEME } from '@/lib/domain/appearance';
import { languageFor, translatorFor } from '@/lib/i18n/translator';
import { TranslatorContext } from '@/lib/i18n/useWords';
import { dressPage } from '@/lib/platform/page';
import { selectIsPro, selectSettings } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';
import { paletteFor } from '@/lib/theme/palette';
import { COLUMN_WIDTH } from '@/lib/theme/tokens';
import { PaletteContext } from '@/lib/theme/usePalette';

// Without Pro the choice stays stored, and the default is shown.
const shownTheme = (state: RootState) =>
  selectIsPro(state) ? selectSettings(state) : DEFAULT_THEME;

/** Gives everything inside its language and theme, in one centred column. */
export function Appearance({ children }: { children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  const color = useSelect((state) => shownTheme(state).themeColor);
  const tone = useSelect((state) => shownTheme(state).themeTone);
  const language = languageFor(useLocales().map(({ languageCode }) => languageCode));
  const i18n = translatorFor(language);
  const palette = paletteFor(color, tone, dark);
  const background = palette.page;

  useEffect(
    () => dressPage({ background, dark, language, title: i18n.t('common.appName') }),
    [background, dark, language, i18n],
  );
  useEffect(() => hideSplash(), []);

  return (
    <TranslatorContext value={i18n}>
      <PaletteContext value={palette}>
        <NavigationTheme
          value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }}
        >
          <StatusBar style={dark ? 'light' : 'dark'} />
          <View style={styles.column}>
            <IconFont>{children}</IconFont>
          </View>
        </NavigationTheme>
      </PaletteContext>
    </TranslatorContext>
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
