import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColumnWidth } from '@/hooks/useColumnWidth';

import { Figure } from './Figure';
import { layout } from './layout';
import { Txt, type Ink } from './Txt';

type Props = { caption: string; figure: string; testID?: string; ink?: Ink; children?: ReactNode };

/** A page's one large, unboxed figure. */
export function Hero({ caption, figure, testID, ink, children }: Props) {
  const width = useColumnWidth();
  return (
    <View accessible style={layout.centre}>
      <Txt kind="label" ink="muted" centred maxFontSizeMultiplier={1.4}>
        {caption}
      </Txt>
      <Figure testID={testID} size={36} width={width} ink={ink}>
        {figure}
      </Figure>
      {children}
    </View>
  );
}
