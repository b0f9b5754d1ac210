import { useScrollToTop } from 'expo-router';
import { useRef, type ComponentProps } from 'react';
import { ScrollView } from 'react-native';

import { Page } from './Page';

/** A tab's page, which a tap on its own tab scrolls to the top. */
export function TabPage({ scrollRef, ...page }: ComponentProps<typeof Page>) {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  useScrollToTop(ref);
  return <Page isTab {...page} scrollRef={ref} />;
}
