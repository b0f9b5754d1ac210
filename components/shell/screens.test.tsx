import { readFileSync } from 'node:fs';

import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fireEvent } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import * as growth from '@/lib/domain/growth';
import { all, one, openApp, shows, tap, wait } from '@/test/phone';
import { skipOn, storedRows, TODAY } from '@/test/samples';
import { lived, STOPS } from '@/test/tour';

const data = lived(false, { count: 100, days: 60 });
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

test.each(STOPS)('$name shows what it should', async ({ path, taps, shows: texts }) => {
  const errors = jest.spyOn(console, 'error');
  await openApp(path, data);
  await tap(...taps);
  shows(texts);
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
  await tap('calc-monthly');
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
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });

  await tap('backup-export', 'backup-export');
  const [uri] = shareAsync.mock.calls[1];
  expect(uri).toMatch(/^file:\/\/.*savings-backup-2027-01-20-\d{6}\.json$/);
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
  const size = Platform.OS === 'ios' ? 1080 / PixelRatio.get() : 1080;
  expect(captureRef.mock.calls[0][1]).toMatchObject({ width: size, height: size });
  shows({ 'share-error': /couldn't be made or shared/ });
  await tap('share-send');
  expect(all('share-error')).toHaveLength(0);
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
  const rows = new Map([['savings:head', '{"version":3}']]);
  await openApp('/', { rows });
  shows({ recovery: /Update the app/ });
  expect(all('recovery-repair')).toHaveLength(0);
  await tap('erase-open');
  expect(rows.get('savings:head')).toBe('{"version":3}');
  await tap('erase-confirm');
  shows({ 'total-all': '¥0' });
});

test('Repair says what is kept and missing, changes nothing until confirmed, and carries on', async () => {
  const rows = await storedRows({
    skips: [skipOn('2026-12-01'), skipOn('2026-12-02'), skipOn(TODAY, 100)],
  });
  rows.delete([...rows.keys()][0]);
  const storage = await openApp('/', { rows });
  await tap('recovery-repair');
  shows({ dialog: /Can be kept: 1 record · ¥100.*Missing: 2 records in December 2026/ });
  await tap('repair-rescue');
  expect([shareAsync.mock.calls.length, storage.steps]).toEqual([1, 0]);
  await tap('recovery-repair-confirm');
  await wait();
  shows({ 'total-all': '¥100', toast: /Repaired/ });
});

test('import’s question gives the file’s date and what it lacks, and Undo brings that back', async () => {
  await openApp('/settings/backup', { skips: [1, 2, 3, 4].map((yen) => skipOn(TODAY, yen)) });
  const picked = new File(Paths.cache, 'picked');
  picked.write(readFileSync('test/cases/backup-20.json', 'utf8'));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: picked.uri }] });
  await tap('backup-import');
  shows({ dialog: /from Jan \d, 2027.*4 records on this device are not in the file/ });
  await tap('backup-confirm', 'toast-undo', 'erase-open', 'erase-export');
  shows({ 'export-done': /The file is made/ });
  await tap('question-cancel', 'back');
  shows({ 'total-all': '¥10' });
});
