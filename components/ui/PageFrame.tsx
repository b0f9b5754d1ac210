import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n/useTranslation';
import { FAB_CLEARANCE, FLOATING_SHADOW, GUTTER, MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

export type PageFrameProps = {
  title: string;
  onBack?: () => void;
  /** A tab bar below the page clears the home bar for it. */
  isTab?: boolean;
  /** Fixed below the page, and above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
};

type Slots = {
  heading: ReactElement;
  scrollY: Animated.Value;
  scrollProps: Pick<
    ScrollViewProps,
    'scrollEventThrottle' | 'keyboardShouldPersistTaps' | 'contentContainerStyle'
  >;
};

const FADE_DISTANCE = 36;
const HEADING_HEIGHT = 56;

/** The title fades as the page scrolls, while Back gains a floating circle that the content passes under. */
export function PageFrame({
  title,
  onBack,
  isTab,
  footer,
  floating,
  children,
}: PageFrameProps & { children: (slots: Slots) => ReactNode }) {
  const { t } = useTranslation();
  const { page, card } = usePalette();
  const insets = useSafeAreaInsets();
  const [{ scrollY, fadingOut, fadingIn }] = useState(() => {
    const y = new Animated.Value(0);
    const fade = (outputRange: number[]) =>
      y.interpolate({ inputRange: [0, FADE_DISTANCE], outputRange, extrapolate: 'clamp' });
    return { scrollY: y, fadingOut: fade([1, 0]), fadingIn: fade([0, 1]) };
  });

  const heading = (
    <Animated.View style={[styles.heading, onBack && styles.besideBack, { opacity: fadingOut }]}>
      <Text role="heading" variant="titleLarge" centered maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
    </Animated.View>
  );
  const paddingBottom = floating ? FAB_CLEARANCE : GUTTER + (isTab || footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // With no footer to lift, iOS does better by itself: it scrolls to the focused field.
      enabled={Boolean(footer) || Platform.OS === 'android'}
      style={[layout.fill, { backgroundColor: page }]}
    >
      <View role="main" style={[layout.fill, { marginTop: insets.top }]}>
        {onBack && (
          <View style={styles.band}>
            <Animated.View
              style={[StyleSheet.absoluteFill, { backgroundColor: page, opacity: fadingIn }]}
            />
            <View>
              <Animated.View
                style={[styles.backCircle, { backgroundColor: card, opacity: fadingIn }]}
              />
              <IconButton
                testID="back"
                icon="arrow-left"
                label={t('common.back')}
                onPress={onBack}
              />
            </View>
          </View>
        )}
        {children({
          heading,
          scrollY,
          scrollProps: {
            scrollEventThrottle: 16,
            keyboardShouldPersistTaps: 'handled',
            contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom },
          },
        })}
        {floating}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: HEADING_HEIGHT, justifyContent: 'center', paddingVertical: 6 },
  besideBack: { paddingHorizontal: MIN_TOUCH_SIZE - 4 },
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    height: HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
  },
  backCircle: { ...StyleSheet.absoluteFill, ...FLOATING_SHADOW, borderRadius: MIN_TOUCH_SIZE / 2 },
});
