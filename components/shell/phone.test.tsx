import { getCalendars } from 'expo-localization';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions, Modal, Platform, ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { all, one, openApp, resumeAt, shows, tap, type, wait } from '@/test/phone';
import { skipOn, TODAY } from '@/test/samples';
import { lived } from '@/test/tour';

const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

test('the sheet drags only from its top, so a tap that slides on the pad still counts', async () => {
  await openApp('/record');
  expect(screen.UNSAFE_getByType(GestureDetector).props.gesture.config.hitSlop).toEqual({
    top: 0,
    height: 56,
  });
});

test('no dialog or calendar is a native modal, which could outlive its route', async () => {
  await openApp('/record?amount=480');
  await tap('record-yesterday', 'record-close');
  shows({ dialog: /Discard/ });
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  await tap('question-cancel', 'record-date');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('the escape gesture closes the calendar, then the sheet', async () => {
  await openApp('/record');
  if (Platform.OS === 'ios') {
    await tap('record-date');
    fireEvent(one('modal'), 'accessibilityEscape');
    expect(screen.UNSAFE_queryByProps({ display: 'inline' })).toBeNull();
  }
  // Only this prop keeps the view that takes the gesture from being flattened away.
  expect(one('sheet').props.accessibilityViewIsModal).toBe(true);
  fireEvent(one('sheet'), 'accessibilityEscape');
  await wait();
  expect(screen).toHavePathname('/');
});

test('a changed amount, an error and a toast are each spoken once', async () => {
  await openApp('/record', { skips: [skipOn(TODAY)] });
  await tap('pad-4', 'pad-minus', 'pad-9');
  expect(spoken()).toEqual([
    '¥4',
    '4 − = ¥4',
    '4 − 9 = −¥5',
    'The result must be from ¥1 to ¥9,999,999.',
  ]);
  await tap('pad-delete', 'record-save', 'tab-goals', 'tab-home');
  expect(spoken().filter((text) => text.startsWith('Saved'))).toEqual([
    'Saved ¥4 · Convenience store. This month: ¥484 in all categories',
  ]);
});

test('after a flight, today and new records follow the new zone', async () => {
  const { rows } = await openApp('/', { now: '2027-01-20T20:00:00', skips: [skipOn(TODAY)] });
  const home = getCalendars();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  await resumeAt('2027-01-20T20:00:00');
  shows({ 'total-today': '¥0' });
  await tap('record-open', 'pad-1', 'record-save');
  expect([...rows.values()].join()).toContain('"2027-01-21T10:00:00"');
  getCalendars.mockReturnValue(home);
});

test('a link fills the sheet, cold or warm, and one to a page over the sheet leaves toasts in view', async () => {
  const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await openApp('/record?amount=480&category=cafe');
  await tap('record-save');
  const arrive = async (url) => {
    await act(() => listen.mock.calls.at(-1)[1]({ url }));
    await wait();
  };
  await arrive('savingtracker://record?amount=160&category=snacks');
  shows({ 'record-amount': '¥160' });
  expect([
    one('category-chip-snacks').props.accessibilityState.checked,
    all('toast').length,
  ]).toEqual([true, 0]);

  await arrive('savingtracker://badges');
  expect(screen).toHavePathname('/badges');
  const [toast] = screen.getAllByTestId('toast', { includeHiddenElements: true });
  const layers = [];
  for (let view = toast; view; view = view.parent) layers.push(view.type);
  expect(layers.includes('RNSFullWindowOverlay')).toBe(Platform.OS === 'ios');
});

test('tapping the current tab scrolls it to the top', async () => {
  await openApp('/settings');
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  await tap('tab-settings');
  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});

test('at the largest text size no label is cut to a line, and a skip can be saved', async () => {
  const usual = Dimensions.get('window');
  Dimensions.set({ window: { ...usual, width: 320, height: 568, fontScale: 3.5 } });
  await openApp('/calculator', lived(false, { count: 60, days: 60 }));
  const cut = () =>
    screen.UNSAFE_root.findAll(
      ({ type: kind, props }) => kind === 'Text' && props.numberOfLines > 0 && props.children,
    ).map(({ props }) => props.children);
  await type('calc-amount', '480');
  expect(cut()).toEqual([]);
  await tap('calc-record');
  expect(cut()).toEqual([]);
  await tap('record-save');
  shows({ toast: /Saved ¥480/ });
  act(() => Dimensions.set({ window: usual }));
});
