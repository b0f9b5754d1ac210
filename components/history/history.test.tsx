import { fireEvent } from 'expo-router/testing-library';

import { all, one, openApp, shows, tap } from '@/test/phone';
import { history, PRO } from '@/test/samples';

test('the month strip reaches its oldest month as it is scrolled', async () => {
  await openApp('/history', { entitlement: PRO, skips: history(400, { days: 900 }) });
  expect(all(/^month-/).length).toBeLessThan(10);
  for (const x of [1000, 4000])
    fireEvent.scroll(one('month-all'), { nativeEvent: { contentOffset: { x, y: 0 } } });
  await tap('month-2024-08');
  shows({ 'history-clear': /August 2024/ });
});
