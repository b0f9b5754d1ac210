import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { fakeStorage } from './fakeStorage';
import { storedRows, TODAY } from './samples';

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the real routes under the running phone preset, on that phone's fake storage. */
export async function openApp(
  path = '/',
  { now = `${TODAY}T12:00:00`, language = 'en', rows, ...data } = {},
) {
  const storage = fakeStorage(
    process.env.EXPO_OS,
    rows ?? (Object.keys(data).length ? await storedRows(data) : undefined),
  );
  Object.assign(AsyncStorage, storage);
  jest.clearAllMocks();
  useLocales.mockReturnValue([{ languageCode: language }]);
  jest.useFakeTimers({ now: new Date(now) });
  renderRouter('./app', { initialUrl: path });
  await wait();
  await wait();
  return storage;
}

export const all = (id) => screen.queryAllByTestId(id);
export const one = (id) => screen.getAllByTestId(id)[0];

export async function tap(...ids) {
  for (const id of ids) {
    fireEvent.press(one(id));
    await wait();
  }
}

export function shows(texts) {
  for (const [id, text] of Object.entries(texts)) expect(one(id)).toHaveTextContent(text);
}

export async function resumeAt(now) {
  jest.setSystemTime(new Date(now));
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('active'),
    ),
  );
  await wait();
}
