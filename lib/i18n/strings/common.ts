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
    retry: '再試行',
    viewAll: 'すべて見る',
    period: '期間',
    colour: 'カラー',
    discardTitle: '入力した内容を破棄しますか？',
    discard: '破棄する',
    keepEditing: '入力を続ける',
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
    calculator: '将来の試算',
    goals: '目標',
    settings: '設定',
  },
);

export const datePatterns = defineStrings(
  {
    day: 'MMM d',
    dayYear: 'MMM d, yyyy',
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
    empty: '{{min}}〜{{max}}の数字を入力してください。',
    notNumber: '数字だけで入力してください（{{min}}〜{{max}}）。',
    notWhole: '小数は使えません。整数で入力してください。',
    tooPrecise: '小数点以下は2桁までです。',
    outOfRange: '{{min}}〜{{max}}の範囲で入力してください。',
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
    tooManyGoals: 'You have 200 goals, which is the limit. Edit an old one instead.',
    shareFailed: "The file couldn't be made or shared. Please try again.",
  },
  {
    writeFailed:
      '保存できませんでした。データは元のままです。端末の空き容量を確認して、もう一度お試しください。',
    changedElsewhere:
      '別のタブでデータが更新されたため、保存していません。最新の状態にしたので、もう一度お試しください。',
    gone: 'すでに変更または削除されています。',
    full: '記録が上限（25万件・100 MB）に達しました。不要な記録を削除してください。',
    invalid: '保存できませんでした。入力内容と端末の日付を確認してください。',
    nameEmpty: '名前を入力してください。',
    nameTooLong: '名前が長すぎます。文字数の上限に収めてください。',
    nameTaken: '同じ名前のカテゴリがすでにあります（英語名を含む）。',
    nameTakenByHidden: '非表示のカテゴリに同じ名前があります。設定から再表示できます。',
    lastVisible:
      '記録には表示中のカテゴリが1つ必要です。先に別のカテゴリを追加するか表示してください。',
    tooManyCategories: 'カテゴリは100個までです。どれかを削除してください。',
    tooManyGoals: '目標は200個までです。以前の目標を編集してお使いください。',
    shareFailed: 'ファイルを作成または共有できませんでした。もう一度お試しください。',
  },
);

export const toast = defineStrings(
  {
    recorded: 'Saved {{amount}} · {{category}}',
    edited: 'Updated {{amount}} · {{category}}',
    deleted: 'Deleted {{amount}} · {{category}}',
    thisMonth: 'This month: {{total}}',
    otherMonth: '{{month}}: {{total}}',
    merged: 'Deleted {{name}}',
    moved_one: '{{count, grouped}} record moved to {{category}}',
    moved_other: '{{count, grouped}} records moved to {{category}}',
    imported_one: 'Imported {{count, grouped}} record',
    imported_other: 'Imported {{count, grouped}} records',
    newBadges_one: 'New badge: {{names}}',
    newBadges_other: 'New badges: {{names}}',
    badges: 'Well done!',
    categorySaved: 'Category saved',
    goalSaved: 'Goal saved',
    goalArchived: 'Goal archived',
    goalRestored: 'Goal restored',
    rateSaved: 'Default rate saved',
    erased: 'All data deleted',
  },
  {
    recorded: '{{category}} {{amount}}を記録',
    edited: '{{category}} {{amount}}を更新',
    deleted: '{{category}} {{amount}}を削除',
    thisMonth: '今月の合計 {{total}}',
    otherMonth: '{{month}}の合計 {{total}}',
    merged: '「{{name}}」を削除しました',
    moved_other: '{{count, grouped}}件を「{{category}}」に移動しました',
    imported_other: '{{count, grouped}}件の記録を読み込みました',
    newBadges_other: 'バッジ獲得：{{names}}',
    badges: 'おめでとうございます！',
    categorySaved: 'カテゴリを保存しました',
    goalSaved: '目標を保存しました',
    goalArchived: '目標をアーカイブしました',
    goalRestored: 'アーカイブを解除しました',
    rateSaved: '年利の初期値を保存しました',
    erased: 'すべてのデータを削除しました',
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
    body: 'このリンク先は見つかりません。削除された可能性があります。',
    action: 'ホームへ',
  },
);

export const crash = defineStrings(
  {
    title: 'Something went wrong',
    body: 'This screen stopped working. Everything you saved is still on the device.',
  },
  {
    title: '問題が発生しました',
    body: '画面を表示できませんでした。保存済みのデータは端末に残っています。',
  },
);
