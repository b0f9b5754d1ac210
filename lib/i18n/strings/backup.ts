import { defineStrings } from './defineStrings';

export const backup = defineStrings(
  {
    title: 'Backup',
    exportBody:
      'Your data is only on this device. A backup file is the only way to move it to a new phone, so keep one somewhere safe.',
    export: 'Export a backup',
    exportFirst: 'Export a backup first',
    lastExport: 'Last export: {{when}}',
    checkSaved: "The app can't tell whether you then saved the file, so check that it is there.",
    neverExported: 'No export yet',
    importBody:
      'Importing replaces everything here with what is in the file. You will see both before you decide.',
    import: 'Import a backup',
    invalid: "This file isn't a valid backup",
    replaceTitle: 'Replace all data?',
    replaceBody: "This can't be undone.",
    replace: 'Replace',
    onDevice: 'On this device now',
    inFile: 'In the file',
    unreadableData: "Data that can't be opened",
    goals_one: '{{count, grouped}} goal',
    goals_other: '{{count, grouped}} goals',
    erase: 'Delete all data',
    eraseTitle: 'Delete all data?',
    eraseBody:
      'Every record, category, goal and badge on this device is deleted for good. Pro and your diagnostics choice are kept.',
  },
  {
    title: 'バックアップ',
    exportBody:
      'データはこの端末にしかありません。機種変更で引き継ぐ方法はバックアップファイルだけです。安全な場所に保管してください。',
    export: '書き出す',
    exportFirst: '先に書き出す',
    lastExport: '前回の書き出し：{{when}}',
    checkSaved: 'ファイルが保存されたかはアプリではわかりません。保存先をご確認ください。',
    neverExported: 'まだ書き出していません',
    importBody:
      '読み込むと、今のデータはファイルの内容に置き換わります。実行前に両方の内容を確認できます。',
    import: '読み込む',
    invalid: 'このファイルは有効なバックアップではありません',
    replaceTitle: 'すべてのデータを置き換えますか？',
    replaceBody: 'この操作は元に戻せません。',
    replace: '置き換える',
    onDevice: '今この端末にあるデータ',
    inFile: 'ファイルのデータ',
    unreadableData: '開けないデータ',
    goals_other: '目標{{count, grouped}}件',
    erase: 'すべてのデータを削除',
    eraseTitle: 'すべてのデータを削除しますか？',
    eraseBody:
      'この端末の記録・カテゴリ・目標・バッジが完全に削除されます。Proと診断データの設定は残ります。',
  },
);

export const importError = defineStrings(
  {
    tooLarge: 'It is larger than 100 MB.',
    unreadable: "It couldn't be read. Copy it to this device and try again.",
    notText: "It isn't UTF-8 text. If you edited it, save it again as UTF-8.",
    empty: 'It is empty.',
    notJson: "It is cut short, or isn't JSON.",
    notBackup: "It has no formatVersion number, so it wasn't made by this app.",
    newer: 'It was made by a newer version. Update the app, then import it.',
    tooMany: 'It has more than {{limit, grouped}} {{items}}.',
    noneVisible: 'It has no visible category.',
    manyDefaults: 'It has more than one default goal.',
    missing: '{{place}} is missing.',
    badValue: "{{place}}: {{value}} isn't allowed. {{rule}}",
    utcTime:
      '{{place}}: {{value}} is in UTC, so its local day is unknown. Write the local time, without Z.',
    duplicate: '{{place}}: {{value}} is used twice.',
    dangling: "{{place}}: {{value}} names something that isn't in the file.",
  },
  {
    tooLarge: 'サイズが100 MBを超えています。',
    unreadable: 'ファイルを読み取れませんでした。端末に保存してからお試しください。',
    notText: 'UTF-8のテキストではありません。編集した場合は、UTF-8で保存し直してください。',
    empty: '中身が空です。',
    notJson: '途中で切れているか、JSON形式ではありません。',
    notBackup: 'formatVersionの数値がないため、このアプリのファイルではないようです。',
    newer: '新しいバージョンで作られています。アプリを更新してから読み込んでください。',
    tooMany: '{{items}}が上限の{{limit, grouped}}件を超えています。',
    noneVisible: '表示中のカテゴリが1つもありません。',
    manyDefaults: '「メインの目標」が複数あります。',
    missing: '{{place}}がありません。',
    badValue: '{{place}}：{{value}}は使えません。{{rule}}',
    utcTime:
      '{{place}}：{{value}}はUTCのため日付を特定できません。Zを付けず、現地時刻で書いてください。',
    duplicate: '{{place}}：{{value}}が重複しています。',
    dangling: '{{place}}：{{value}}に対応する項目がファイルにありません。',
  },
);

export const backupItem = defineStrings(
  {
    records: 'Record {{number}}',
    categories: 'Category {{number}}',
    goals: 'Goal {{number}}',
    badgeAwards: 'Badge {{number}}',
  },
  {
    records: '{{number}}件目の記録',
    categories: '{{number}}件目のカテゴリ',
    goals: '{{number}}件目の目標',
    badgeAwards: '{{number}}件目のバッジ',
  },
);

export const backupItems = defineStrings(
  {
    records: 'records',
    categories: 'categories',
    goals: 'goals',
  },
  {
    records: '記録',
    categories: 'カテゴリ',
    goals: '目標',
  },
);

export const backupRules = defineStrings(
  {
    amountYen: 'An amount is a whole number from 1 to 9999999.',
    targetYen: 'A target is a whole number from 1 to 999999999.',
    occurredAt: 'It must be a real date and time, like 2027-01-06T08:30:00.',
    deadline: 'It must be a real date, like 2027-01-06.',
    note: 'A note is text of up to 60 characters.',
    name: 'A name has 1–20 characters, or 1–30 for a goal.',
  },
  {
    amountYen: '金額は1〜9999999の整数です。',
    targetYen: '目標金額は1〜999999999の整数です。',
    occurredAt: '2027-01-06T08:30:00のような実在する日時にしてください。',
    deadline: '2027-01-06のような実在する日付にしてください。',
    note: 'メモは60文字までの文字列です。',
    name: '名前は1〜20文字（目標は1〜30文字）です。',
  },
);

export const recovery = defineStrings(
  {
    title: 'Your data needs attention',
    unreadable:
      "The device didn't let the app read your data. Nothing has been changed or deleted. Closing and reopening the app often helps.",
    damaged:
      "Part of your stored data is damaged, so the app hasn't opened it. Nothing has been changed or deleted.",
    newer:
      'Your data was saved by a newer version of the app. Update the app to open it. Nothing has been changed or deleted.',
    unconfirmed:
      "The device couldn't confirm your last change. Everything before it is safe. Retry, then check whether that change is there.",
    stillFailing: "It still can't be opened.",
    rescueHint: 'A rescue file holds everything that can still be read, and imports like a backup.',
    whole: 'Records that can be read now: {{count, grouped}}.',
    partial:
      'Records that can be read now: {{count, grouped}}. Some data is missing, so try closing and reopening the app before you replace anything.',
    rescue: 'Save a rescue file',
    restore: 'Restore from a backup',
    startFresh: 'Start fresh',
  },
  {
    title: 'データの確認が必要です',
    unreadable:
      '端末からデータを読み込めませんでした。データの変更や削除はしていません。アプリを開き直すと直ることがあります。',
    damaged:
      '保存データの一部が破損しているため、開けませんでした。データの変更や削除はしていません。',
    newer:
      '新しいバージョンのアプリで保存されたデータです。アプリを更新してください。データの変更や削除はしていません。',
    unconfirmed:
      '最後の変更を保存できたか確認できませんでした。それ以前のデータは無事です。再試行して、変更が反映されているかご確認ください。',
    stillFailing: 'まだ開けません。',
    rescueHint:
      '復旧用ファイルには、読み取れるデータがすべて入ります。バックアップと同じように読み込めます。',
    whole: '今読み取れる記録は{{count, grouped}}件です。',
    partial:
      '今読み取れる記録は{{count, grouped}}件で、一部が欠けています。置き換える前に、アプリの再起動をお試しください。',
    rescue: '復旧用ファイルを保存',
    restore: 'バックアップから復元',
    startFresh: '最初からやり直す',
  },
);
