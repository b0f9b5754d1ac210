import * as backup from './backup';
import * as calculator from './calculator';
import * as categories from './categories';
import * as common from './common';
import * as goals from './goals';
import * as icons from './icons';
import * as importErrors from './importErrors';
import * as privacy from './privacy';
import * as records from './records';
import * as settings from './settings';
import * as toasts from './toasts';

const GROUPS = {
  ...common,
  ...records,
  ...categories,
  ...icons,
  ...calculator,
  ...goals,
  ...settings,
  ...backup,
  ...importErrors,
  ...privacy,
  ...toasts,
};

export type Language = 'en' | 'ja';
export type Strings = { [Group in keyof typeof GROUPS]: (typeof GROUPS)[Group]['en'] };

export const getStrings = (language: Language) =>
  Object.fromEntries(Object.entries(GROUPS).map(([name, group]) => [name, group[language]]));
