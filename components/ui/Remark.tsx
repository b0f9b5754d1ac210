import { useEffect } from 'react';

import { announce } from '@/lib/platform/screenReader';

import { Txt } from './Txt';

type Props = {
  children: string | null | undefined | false;
  calm?: boolean;
  centred?: boolean;
  testID?: string;
};

/** An inline message that is spoken as it appears. Draws nothing without one. */
export function Remark({ children, calm, ...rest }: Props) {
  useEffect(() => {
    if (children) announce(children);
  }, [children]);
  if (!children) return null;
  return (
    <Txt role="alert" aria-live="polite" kind="detail" ink={calm ? 'muted' : 'danger'} {...rest}>
      {children}
    </Txt>
  );
}
