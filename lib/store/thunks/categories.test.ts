import * as fc from 'fast-check';

import { refOf } from '@/lib/domain/ledger';
import { summariseAll, tallyByCategory } from '@/lib/domain/totals';
import { actionLists, expectSound, perform } from '@/test/actions';
import { FAMILY, history, skipOn, TODAY, withOwnCategories } from '@/test/samples';
import { launch } from '@/test/storeKit';

import { selectTotals } from '../selectors';

import { addCategory, editCategory, mergeCategory, moveCategory } from './categories';
import { deleteSkip } from './skips';

const skips = [
  skipOn('2026-06-01', 480),
  skipOn('2027-01-02', 520),
  skipOn(TODAY, 200, { categoryId: 'snacks' }),
];
const add = (app, name) => app.dispatch(addCategory({ name, iconKey: 'taxi', colorKey: 'green' }));
const order = (app) => app.userData().categories.map(({ id }) => id);

test('deleting moves the records and the last-used mark, and Undo puts all of it back', async () => {
  const app = await launch({ data: { skips, settings: { lastCategoryId: 'cafe' } } });
  const [userData, totals] = [app.userData(), app.select(selectTotals)];
  await app.dispatch(mergeCategory('cafe', 'snacks'));
  expect([...tallyByCategory(summariseAll(app.userData().ledger))]).toEqual([
    ['snacks', { yen: 1200, count: 3 }],
  ]);
  expect(app.select(selectTotals)).toEqual(totals);
  expect(app.userData().settings.lastCategoryId).toBe('snacks');
  await app.undo('merged');
  expect((await app.relaunch()).userData()).toEqual(userData);
});

test('a record restored after its category is gone follows the others, with its id and dates', async () => {
  const app = await launch({ data: { skips } });
  await app.dispatch(deleteSkip(refOf(skips[0])));
  await app.dispatch(mergeCategory('cafe', 'snacks'));
  await app.dispatch(mergeCategory('snacks', 'shopping'));
  await app.undo('deleted');
  expect(app.skips()[0]).toEqual({ ...skips[0], categoryId: 'shopping' });
});

test.each([
  ['  ', 'nameEmpty'],
  ['x'.repeat(21), 'nameTooLong'],
  [' CAFÉ ', 'nameTaken'],
  ['Cafe\u0301', 'nameTaken'],
  ['ｶﾌｪ', 'nameTaken'],
  ['ＳＮＡＣＫＳ', 'nameTakenByHidden'],
  [FAMILY.repeat(20), null],
])('the name %p gives %s', async (name, error) => {
  const app = await launch();
  await app.dispatch(editCategory('snacks', { hidden: true }));
  expect(await add(app, name)).toBe(error);
});

test('the hundredth category is the last', async () => {
  const app = await launch({ data: { categories: withOwnCategories(92) } });
  expect([await add(app, 'A'), await add(app, 'B')]).toEqual([null, 'tooManyCategories']);
  expect(await app.dispatch(editCategory('cafe', { name: 'Coffee' }))).toBeNull();
});

test('the last visible category can be neither hidden nor deleted', async () => {
  const categories = withOwnCategories(0).map((category) => ({
    ...category,
    hidden: category.id !== 'cafe',
  }));
  const app = await launch({ data: { categories } });
  expect(await app.dispatch(editCategory('cafe', { hidden: true }))).toBe('lastVisible');
  expect(await app.dispatch(mergeCategory('cafe', 'snacks'))).toBe('lastVisible');
});

test('a move counts only visible places', async () => {
  const app = await launch();
  await app.dispatch(editCategory('cafe', { hidden: true }));
  await app.dispatch(moveCategory('eating-out', 0));
  expect(order(await app.relaunch()).slice(0, 4)).toEqual([
    'eating-out',
    'cafe',
    'convenience-store',
    'subscription',
  ]);
});

test('no sequence of actions changes a total wrongly, orphans a record or leaves no visible category', async () => {
  await fc.assert(
    fc.asyncProperty(actionLists, async (actions) => {
      const app = await launch({ data: { skips: history(12, { days: 70 }) } });
      let expected = app.select(selectTotals).all;
      for (const action of actions) {
        expected += await perform(app, action);
        expect(app.select(selectTotals).all).toBe(expected);
        expectSound(app);
      }
      expect((await app.relaunch()).userData()).toEqual(app.userData());
    }),
  );
});
