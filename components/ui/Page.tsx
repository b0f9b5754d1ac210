import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n/useTranslation';
import { FAB_CLEARANCE, FLOATING_SHADOW, GUTTER, MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

type FrameProps = {
  title: string;
  onBack?: () => void;
  /** Fixed below the page, and above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
};

type ScrollerProps = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps' | 'contentContainerStyle'
>;

const FADE_DISTANCE = 36;

/** The title fades as the page scrolls, while Back gains a floating circle. */
export function PageFrame({
  title,
  onBack,
  footer,
  floating,
  children,
}: FrameProps & { children: (heading: ReactElement, scroller: ScrollerProps) => ReactNode }) {
  const { t } = useTranslation();
  const { page, card } = usePalette();
  const insets = useSafeAreaInsets();
  const [{ onScroll, fadingOut, fadingIn }] = useState(() => {
    const y = new Animated.Value(0);
    const fade = (outputRange: number[]) =>
      y.interpolate({ inputRange: [0, FADE_DISTANCE], outputRange, extrapolate: 'clamp' });
    return {
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { y } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
      fadingOut: fade([1, 0]),
      fadingIn: fade([0, 1]),
    };
  });

  const heading = (
    <Animated.View style={[styles.heading, onBack && styles.besideBack, { opacity: fadingOut }]}>
      <Text role="heading" variant="titleLarge" centered maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
    </Animated.View>
  );

  // A tab bar or a footer already clears the home bar.
  const paddingBottom = floating ? FAB_CLEARANCE : GUTTER + (onBack && !footer ? insets.bottom : 0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // With no footer to lift, iOS does better by itself: it scrolls to the focused field.
      enabled={Boolean(footer) || Platform.OS === 'android'}
      style={[layout.fill, { backgroundColor: page }]}
    >
      <View role="main" style={[layout.fill, { marginTop: insets.top }]}>
        {onBack && (
          <View style={styles.back}>
            <Animated.View
              style={[styles.backCircle, { backgroundColor: card, opacity: fadingIn }]}
            />
            <IconButton testID="back" icon="arrow-left" label={t('common.back')} onPress={onBack} />
          </View>
        )}
        {children(heading, {
          onScroll,
          scrollEventThrottle: 16,
          keyboardShouldPersistTaps: 'handled',
          contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom },
        })}
        {floating}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

type Props = FrameProps & {
  children: ReactNode;
  /** Scrolls away with the title. */
  lead?: ReactNode;
  /** Stays at the top while the rest scrolls under it. */
  pinned?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
};

export function Page({ children, lead, pinned, scrollRef, ...frame }: Props) {
  return (
    <PageFrame {...frame}>
      {(heading, scroller) => (
        <Animated.ScrollView
          {...scroller}
          ref={scrollRef}
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          stickyHeaderIndices={pinned ? [1] : undefined}
          automaticallyAdjustKeyboardInsets={!frame.footer}
        >
          <View>
            {heading}
            {lead}
          </View>
          <View>{pinned}</View>
          <View style={styles.sections}>{children}</View>
        </Animated.ScrollView>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: 6,
  },
  besideBack: { paddingHorizontal: MIN_TOUCH_SIZE - 4 },
  back: { position: 'absolute', top: 6, left: 8, zIndex: 1 },
  backCircle: { ...StyleSheet.absoluteFill, ...FLOATING_SHADOW, borderRadius: MIN_TOUCH_SIZE / 2 },
  sections: { gap: GUTTER },
});
