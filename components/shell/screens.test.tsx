import { readFileSync } from 'node:fs';

import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import * as growth from '@/lib/domain/growth';
import { all, one, openApp, resumeAt, shows, tap, wait } from '@/test/phone';
import { goalOf, history, PRO, skipOn, TODAY } from '@/test/samples';
import { STOPS } from '@/test/tour';

const data = {
  entitlement: PRO,
  skips: history(40, { days: 60, goalId: 'trip' }),
  goals: [goalOf()],
};
const act = async (id, actionName) => {
  fireEvent(one(id), 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
};

test('the connection check never calls out', async () => {
  NetInfo.configure = jest.fn((settings) => (NetInfo.settings = settings));
  await openApp('/', data);
  await wait(1500);
  expect(NetInfo.fetch).toHaveBeenCalled();
  expect(NetInfo.settings.reachabilityShouldRun()).toBe(false);
});

test.each(STOPS)('$name opens without an error', async ({ path, taps = [] }) => {
  const errors = jest.spyOn(console, 'error');
  await openApp(path, data);
  await tap(...taps);
  expect(all('crash-retry')).toHaveLength(0);
  expect(screen.queryByText('Not found')).toBeNull();
  expect(errors).not.toHaveBeenCalled();
});

test('gestures have accessibility actions: delete a row, step through bars, move a category', async () => {
  await openApp('/', { skips: [skipOn('2027-01-19', 100), skipOn(TODAY, 200)] });
  await act('home-chart', 'decrement');
  await act('home-chart', 'activate');
  shows({ 'history-clear': /Jan 19/, 'history-total': '¥100' });
  await act('history-row', 'delete');
  shows({ 'history-total': '¥0' });
  await tap('toast-undo');
  shows({ 'history-total': '¥100' });

  await tap('tab-settings', 'settings-categories');
  await act('category-row-cafe', 'up');
  await tap('back', 'tab-home', 'record-open');
  shows({ 'record-amount': '¥0' });
  expect(all(/^category-chip-/)[0]).toHaveTextContent(/Café/);
});

test('the calculator answers after a pause in typing', async () => {
  await openApp('/calculator');
  fireEvent.changeText(one('calc-amount'), '１，０００');
  await wait(100);
  shows({ 'calc-result': '¥139,741', 'calc-principal': '¥120,000' });
});

test('a goal is set and achieved', async () => {
  await openApp('/goals');
  await tap('goal-add');
  fireEvent.changeText(one('goal-name'), 'Kyoto');
  fireEvent.changeText(one('goal-target'), '500');
  await tap('goal-save', 'goal-card', 'goal-record', 'pad-5', 'pad-00', 'record-save');
  shows({ 'goal-percent': '100%', 'goal-status': 'Achieved' });
});

test('a backup goes out as a file and comes back, whatever type the picker reports', async () => {
  await openApp('/settings/backup');
  const picked = new File(Paths.cache, 'picked');
  picked.write(Uint8Array.from(readFileSync('test/cases/backup-same/notepad-bom-crlf.json')));
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: picked.uri, mimeType: 'application/octet-stream' }],
  });
  await tap('backup-import');
  expect(all(/backup-(error|confirm)/)).toHaveLength(0);
  await tap('backup-import', 'backup-confirm');
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));

  await tap('backup-export', 'backup-export');
  const [uri] = shareAsync.mock.calls[1];
  expect(uri).toMatch(/^file:\/\/.*savings-backup-2027-01-20\.json$/);
  expect(JSON.parse(await new File(uri).text()).records).toEqual(
    JSON.parse(readFileSync('test/cases/backup-20.json', 'utf8')).records,
  );
});

test('a card is shared once, as a file URL, and a failure says so', async () => {
  await openApp('/share?goal=trip', data);
  captureRef.mockResolvedValue(Platform.OS === 'ios' ? '/tmp/card.png' : 'file:///tmp/card.png');
  shareAsync.mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 500)));
  await tap('share-send', 'share-send');
  await wait(500);
  expect(shareAsync.mock.calls).toEqual([
    ['file:///tmp/card.png', { mimeType: 'image/png', UTI: 'public.png' }],
  ]);
  shows({ 'share-error': /couldn't be made or shared/ });
  await tap('share-send');
  expect(all('share-error')).toHaveLength(0);
});

test('Pro is bought, kept offline, and lost on a refund', async () => {
  await openApp('/history', { skips: [skipOn('2026-01-01')] });
  await tap('history-locked', 'paywall-buy', 'back');
  globalThis.testStore.isPro = false;
  NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
  await resumeAt(`${TODAY}T13:00:00`);
  expect(all('history-row')).toHaveLength(1);
  await resumeAt(`${TODAY}T14:00:00`);
  expect(all('history-row')).toHaveLength(0);
});

test('a crash shows a screen that recovers', async () => {
  await openApp('/', { skips: [skipOn(TODAY)] });
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(growth, 'growthCurve').mockImplementation(() => JSON.parse('{'));
  await tap('tab-calculator', 'crash-retry');
  shows({ 'total-all': '¥480' });
  broken.mockRestore();
  quiet.mockRestore();
});

test('data from a newer version opens recovery, and starting fresh takes a confirmation', async () => {
  const rows = new Map([['savings:head', '{"version":2}']]);
  await openApp('/', { rows });
  shows({ recovery: /Update the app/ });
  await tap('erase-open');
  expect(rows.get('savings:head')).toBe('{"version":2}');
  await tap('erase-confirm');
  shows({ 'total-all': '¥0' });
});
