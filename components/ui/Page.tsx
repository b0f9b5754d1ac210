import type { ReactNode, RefObject } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '@/lib/theme/tokens';

import { PageFrame, type PageFrameProps } from './PageFrame';

type Props = PageFrameProps & {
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
      {({ heading, scrollY, scrollProps }) => (
        <Animated.ScrollView
          {...scrollProps}
          ref={scrollRef}
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          stickyHeaderIndices={pinned ? [1] : undefined}
          automaticallyAdjustKeyboardInsets={!frame.footer}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
            useNativeDriver: Platform.OS !== 'web',
          })}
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

const styles = StyleSheet.create({ sections: { gap: GUTTER } });
