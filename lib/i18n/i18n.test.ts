import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { ICON_KEYS } from '@/lib/domain/appearance';
import { seedCategories } from '@/lib/domain/categories';

import { formatDate } from './dates';
import { pickLanguage, getI18n } from './i18n';
import { getStrings } from './strings';
import { compactYen, myriadReading, roughYen } from './yenText';

const flat = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flat(value, `${path}${key}.`),
  );

test('both languages fill in the same values', () => {
  const slots = (language) =>
    flat(getStrings(language))
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]);
  expect(Object.fromEntries(slots('ja'))).toEqual(Object.fromEntries(slots('en')));
});

test('the device’s first known language wins', () => {
  expect(
    [
      ['ja', 'en'],
      ['fr', 'ja'],
      ['en', 'ja'],
      ['fr', null],
    ].map(pickLanguage),
  ).toEqual(['ja', 'ja', 'en', 'en']);
});

test.each(['<b>&</b>', '$t(common.save)', '{{amount}}', "$& $' $1"])(
  'the name %s stays text',
  (category) => {
    expect(getI18n('en').t('toast.recorded', { amount: '¥1', category })).toBe(
      `Saved ¥1 · ${category}`,
    );
  },
);

test('counts and dates read naturally', () => {
  const [en, ja] = [getI18n('en').t, getI18n('ja').t];
  expect([
    en('common.records', { count: 1 }),
    en('common.records', { count: 1200 }),
    ja('common.records', { count: 1 }),
  ]).toEqual(['1 record', '1,200 records', '1件']);
  expect([
    formatDate(en, '2027-01-06', 'weekdayDay'),
    formatDate(ja, '2027-01-06', 'weekdayDay'),
  ]).toEqual(['Wed, Jan 6', '1月6日（水）']);
});

test('large amounts have a Japanese reading and a short form', () => {
  expect([9999, 10_000, 69_871, 100_000_001, 41_972_901_242_807].map(myriadReading)).toEqual([
    '',
    '1万円',
    '6万9,871円',
    '1億1円',
    '41兆9,729億124万2,807円',
  ]);
  expect([
    compactYen(1500, 'en'),
    compactYen(1500, 'ja'),
    compactYen(15_000, 'ja'),
    compactYen(6e13, 'en'),
  ]).toEqual(['¥1.5k', '1,500円', '1.5万円', '¥60T']);
  expect([roughYen(1_020_112, 'ja'), roughYen(1_020_112, 'en'), roughYen(69_871, 'ja')]).toEqual([
    '100万円',
    '¥1,000,000',
    '7万円',
  ]);
});

test('there are exactly 65 icons, each bundled and labelled', () => {
  expect(new Set(ICON_KEYS).size).toBe(65);
  expect(ICON_KEYS.filter((key) => !(key in glyphs))).toEqual([]);
  expect(Object.keys(getStrings('en').icons)).toEqual(ICON_KEYS);
});

test('built-in categories are stored under their English names', () => {
  expect(Object.fromEntries(seedCategories().map(({ id, name }) => [id, name]))).toEqual(
    getStrings('en').builtIn,
  );
});
