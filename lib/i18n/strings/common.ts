import { defineStrings } from './defineStrings';

export const common = defineStrings(
  {
    language: 'en',
    appName: 'Expense Saving Tracker',
    today: 'Today',
    yesterday: 'Yesterday',
    save: 'Save',
    add: 'Add',
    edit: 'Edit',
    cancel: 'Cancel',
    close: 'Close',
    back: 'Back',
    done: 'Done',
    delete: 'Delete',
    undo: 'Undo',
    dismiss: 'Dismiss',
    share: 'Share',
    retry: 'Retry',
    viewAll: 'View all',
    period: 'Period',
    colour: 'Colour',
    discardTitle: 'Discard your changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    moveUp: 'Move up',
    moveDown: 'Move down',
    sentenceSeparator: ' ',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    years_one: '{{count, grouped}} year',
    years_other: '{{count, grouped}} years',
    listSeparator: ', ',
    skips_one: '{{count, grouped}} skip',
    skips_other: '{{count, grouped}} skips',
    records_one: '{{count, grouped}} record',
    records_other: '{{count, grouped}} records',
  },
  {
    language: 'ja',
    appName: 'つもり貯金',
    today: '今日',
    yesterday: '昨日',
    save: '保存',
    add: '追加',
    edit: '編集',
    cancel: 'キャンセル',
    close: '閉じる',
    back: '戻る',
    done: '完了',
    delete: '削除',
    undo: '元に戻す',
    dismiss: '通知を閉じる',
    share: 'シェア',
    retry: 'もう一度',
    viewAll: 'すべて見る',
    period: '期間',
    colour: '色',
    discardTitle: '変更を保存せずに閉じますか？',
    discard: '保存しない',
    keepEditing: '入力を続ける',
    moveUp: '上へ',
    moveDown: '下へ',
    sentenceSeparator: '',
    days_other: '{{count}}日',
    months_other: '{{count}}か月',
    years_other: '{{count, grouped}}年',
    listSeparator: '、',
    skips_other: '{{count, grouped}}回',
    records_other: '{{count, grouped}}件',
  },
);

export const tabs = defineStrings(
  {
    home: 'Home',
    history: 'History',
    calculator: 'Calculator',
    goals: 'Goals',
    settings: 'Settings',
  },
  {
    home: 'ホーム',
    history: '履歴',
    calculator: '計算',
    goals: '目標',
    settings: '設定',
  },
);

export const datePatterns = defineStrings(
  {
    day: 'MMM d',
    dayYear: 'MMM d, yyyy',
    dayYearLong: 'MMMM d, yyyy',
    dayNumber: 'd',
    weekday: 'EEE',
    weekdayDay: 'EEE, MMM d',
    month: 'MMMM',
    monthShort: 'MMM',
    monthYear: 'MMMM yyyy',
    monthYearShort: 'MMM yyyy',
    year: 'yyyy',
  },
  {
    day: 'M月d日',
    dayYear: 'yyyy年M月d日',
    dayYearLong: 'yyyy年M月d日',
    dayNumber: 'd',
    weekday: 'EEE',
    weekdayDay: 'M月d日（EEE）',
    month: 'M月',
    monthShort: 'M月',
    monthYear: 'yyyy年M月',
    monthYearShort: 'yyyy年M月',
    year: 'yyyy年',
  },
);

export const colours = defineStrings(
  {
    slate: 'Slate',
    red: 'Red',
    orange: 'Orange',
    amber: 'Amber',
    green: 'Green',
    teal: 'Teal',
    blue: 'Blue',
    violet: 'Violet',
    pink: 'Pink',
  },
  {
    slate: 'グレー',
    red: 'レッド',
    orange: 'オレンジ',
    amber: 'イエロー',
    green: 'グリーン',
    teal: 'ターコイズ',
    blue: 'ブルー',
    violet: 'パープル',
    pink: 'ピンク',
  },
);

export const number = defineStrings(
  {
    empty: 'Enter a number from {{min}} to {{max}}.',
    notNumber: 'Use digits only, from {{min}} to {{max}}.',
    notWhole: 'Use a whole number, with no decimals.',
    tooPrecise: 'Use at most two decimals.',
    outOfRange: 'It must be from {{min}} to {{max}}.',
  },
  {
    empty: '{{min}}〜{{max}}の数字を入れてください。',
    notNumber: '数字だけで入れてください（{{min}}〜{{max}}）。',
    notWhole: '小数は使えません。整数で入れてください。',
    tooPrecise: '小数点以下は2桁までです。',
    outOfRange: '{{min}}〜{{max}}の間で入れてください。',
  },
);

export const error = defineStrings(
  {
    writeFailed:
      "Couldn't save, so nothing has changed. Check that the device has free space, then try again.",
    changedElsewhere:
      'Not saved: another tab changed your data. It is up to date now, so please try again.',
    gone: 'That has since been changed or deleted.',
    full: 'The history is full: a backup holds up to 250,000 records and 100 MB. Delete some records to make room.',
    invalid: "Couldn't save. Check what you entered, and the date set on this device.",
    nameEmpty: 'Enter a name.',
    nameTooLong: 'That name is too long. Shorten it to fit the counter.',
    nameTaken: 'Another category already has this name, in English or Japanese.',
    nameTakenByHidden: 'A hidden category has this name. You can show it again in Settings.',
    lastVisible:
      'This is the only visible category, and recording needs one. Add or show another first.',
    tooManyCategories: 'You have 100 categories, which is the limit. Delete one to make room.',
    tooManyGoals: 'You have 200 goals, which is the limit. Delete one to make room.',
    tooManyFavorites: 'You have 8 favourites, which is the limit. Unpin one to make room.',
    alreadyFavorite: 'Another favourite has this amount, category and note.',
    tooManyHeld: 'You are holding 50 items, which is the limit. Decide on one to make room.',
    shareFailed: "The file couldn't be made or shared. Please try again.",
  },
  {
    writeFailed:
      '保存できませんでした。データは元のままです。端末の空き容量を確認して、もう一度試してみてください。',
    changedElsewhere:
      '別のタブでデータが更新されたため、保存していません。最新の状態にしたので、もう一度試してみてください。',
    gone: 'もう変更されたか、消されています。',
    full: '記録が上限（25万件・100 MB）に達しました。いらない記録を消してください。',
    invalid: '保存できませんでした。入力内容と端末の日付を確認してください。',
    nameEmpty: '名前を入れてください。',
    nameTooLong: '名前が長すぎます。少し短くしてください。',
    nameTaken: '同じ名前のカテゴリがもうあります（英語名を含む）。',
    nameTakenByHidden: '非表示のカテゴリに同じ名前があります。設定から再表示できます。',
    lastVisible:
      '記録には表示中のカテゴリが1つ必要です。先に別のカテゴリを追加するか表示してください。',
    tooManyCategories: 'カテゴリは100個までです。どれかを消してください。',
    tooManyGoals: '目標は200個までです。どれかを消してください。',
    tooManyFavorites: 'お気に入りは8個までです。どれかのピンを外してください。',
    alreadyFavorite: '同じ内容のお気に入りがもうあります。',
    tooManyHeld: '保留できるのは50件までです。どれかを先に決めてください。',
    shareFailed: 'ファイルをシェアできませんでした。もう一度試してみてください。',
  },
);

export const missing = defineStrings(
  {
    title: 'Not found',
    body: 'There is nothing at this link. It may have been deleted.',
    action: 'Go to Home',
  },
  {
    title: '見つかりません',
    body: 'このページは見つかりません。もう消されたのかもしれません。',
    action: 'ホームへ',
  },
);

export const crash = defineStrings(
  {
    title: 'Something went wrong',
    body: 'This screen stopped working. Everything you saved is still on the device.',
  },
  {
    title: 'うまく表示できませんでした',
    body: '保存したデータは、ちゃんと端末に残っています。',
  },
);
