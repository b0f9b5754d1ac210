import { defineStrings } from './defineStrings';

export const backup = defineStrings(
  {
    title: 'Backup',
    exportBody:
      'Your data is only on this device. A backup file keeps it safe, and moves it to a new phone.',
    export: 'Export a backup',
    exportFirst: 'Export a backup first',
    lastExport: 'Last export: {{when}}',
    checkSaved:
      "The file is made. The app can't tell whether you then saved it, so check that it is there.",
    neverExported: 'No export yet',
    importBody:
      'Restoring replaces everything here with what is in the file. You will see both before you decide.',
    import: 'Restore from a backup',
    checking: 'Checking the file',
    invalid: "This file isn't a valid backup",
    needsUpdate: 'This backup is from a newer version',
    replaceTitle: 'Replace all data?',
    canUndo: 'You can undo this until your next change, while the app stays open.',
    cannotUndo: "This can't be undone.",
    replace: 'Replace',
    onDevice: 'On this device now',
    inFile: 'In the file',
    inFileFrom: 'In the file, from {{day}}',
    notInFile_one: '{{count, grouped}} record on this device is not in the file.',
    notInFile_other: '{{count, grouped}} records on this device are not in the file.',
    unreadableData: "Data that can't be opened",
    goals_one: '{{count, grouped}} goal',
    goals_other: '{{count, grouped}} goals',
    categories_one: '{{count, grouped}} category',
    categories_other: '{{count, grouped}} categories',
    erase: 'Delete all data',
    eraseTitle: 'Delete all data?',
    eraseBody:
      'Every record, category, goal, badge, favourite and held item is deleted. Pro and your settings stay. You can undo this until your next change, while the app stays open.',
    nudgeTitle: 'Keep a backup',
    nudgeBody: '{{count, grouped}} records are only on this device. Tap to export.',
    notNow: 'Not now',
  },
  {
    title: 'バックアップ',
    exportBody:
      'データはこの端末の中だけにあります。機種変更や万一のときのために、バックアップを取っておきましょう。',
    export: 'バックアップを作る',
    exportFirst: '先にバックアップを作る',
    lastExport: '前回：{{when}}',
    checkSaved: 'ファイルを作りました。ちゃんと保存できたか、保存先を見てみてください。',
    neverExported: 'バックアップはまだありません',
    importBody:
      '復元すると、今のデータはファイルの内容に入れ替わります。その前に両方を見くらべられます。',
    import: 'バックアップから復元',
    checking: 'ファイルを確認中',
    invalid: 'このファイルはバックアップとして使えません',
    needsUpdate: '新しいバージョンで作られたバックアップです',
    replaceTitle: 'データをぜんぶ入れ替えますか？',
    canUndo: 'アプリを閉じるか次の変更をするまでは、元に戻せます。',
    cannotUndo: '元には戻せません。',
    replace: '入れ替える',
    onDevice: '今この端末にあるデータ',
    inFile: 'ファイルのデータ',
    inFileFrom: 'ファイルのデータ（{{day}}）',
    notInFile_other: 'この端末の記録{{count, grouped}}件は、ファイルに入っていません。',
    unreadableData: '開けないデータ',
    goals_other: '目標{{count, grouped}}件',
    categories_other: 'カテゴリ{{count, grouped}}個',
    erase: 'データをぜんぶ消す',
    eraseTitle: 'データをぜんぶ消しますか？',
    eraseBody:
      '記録・カテゴリ・目標・バッジ・お気に入り・保留中のものが消えます。Proと設定は残ります。アプリを閉じるか次の変更をするまでは、元に戻せます。',
    nudgeTitle: 'バックアップしませんか？',
    nudgeBody: '{{count, grouped}}件の記録が、この端末にしかありません。タップで作れます。',
    notNow: 'あとで',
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
    kept: 'Can be kept: {{items}}',
    missing: 'Missing: {{months}}.',
    countIn_one: '{{count, grouped}} record in {{month}}',
    countIn_other: '{{count, grouped}} records in {{month}}',
    someIn: 'an unknown number of records in {{month}}',
    moreMonths_one: 'and some in {{count}} more month',
    moreMonths_other: 'and some in {{count}} more months',
    noneMissing: 'No record is missing.',
    cannotTell:
      "The list of records is damaged too, so the app can't tell whether others are gone.",
    defaults:
      'Some categories, goals, favourites, held items or settings could not be read. They are left out, or get defaults or a stand-in named Recovered.',
    standIn: 'Recovered',
    repair: 'Repair',
    repairTitle: 'Carry on with what can be read?',
    repairBody: 'What is damaged is then removed for good. A rescue file keeps a copy of it.',
    rescueHint: 'A rescue file holds everything that can still be read, and imports like a backup.',
    rescue: 'Save a rescue file',
    startFresh: 'Start fresh',
    startFreshBody:
      'All that is stored is deleted for good. Pro and your settings stay only if they can still be read; Restore brings Pro back.',
  },
  {
    title: 'データを開けませんでした',
    unreadable:
      '端末からデータを読めませんでした。データには何も手を加えていません。アプリを開き直すと直ることがあります。',
    damaged:
      'データの一部がこわれているため、開くのをやめました。データには何も手を加えていません。',
    newer:
      '新しいバージョンのアプリで保存されたデータです。アプリを更新してください。データには何も手を加えていません。',
    unconfirmed:
      '最後の変更を保存できたか、わかりませんでした。それより前のデータは無事です。もう一度開いて、確かめてみてください。',
    stillFailing: 'まだ開けません。',
    kept: '残せるもの：{{items}}',
    missing: '見つからない記録：{{months}}。',
    countIn_other: '{{month}}の{{count, grouped}}件',
    someIn: '{{month}}（件数は不明）',
    moreMonths_other: 'ほか{{count}}か月分',
    noneMissing: 'なくなった記録はありません。',
    cannotTell: '記録の目次もこわれているため、ほかに消えたものがあるかはわかりません。',
    defaults:
      '読めなかったカテゴリ・目標・お気に入り・保留中のもの・設定は、なくなるか、初期値や「復旧分」という名前になります。',
    standIn: '復旧分',
    repair: '修復する',
    repairTitle: '読めたデータで続けますか？',
    repairBody: 'こわれた部分は消えて、元には戻せません。復旧用ファイルに控えを残せます。',
    rescueHint:
      '復旧用ファイルには、読めるデータがぜんぶ入ります。バックアップと同じように復元できます。',
    rescue: '復旧用ファイルを保存',
    startFresh: '最初からやり直す',
    startFreshBody:
      '保存されているデータがぜんぶ消えて、元には戻せません。Proと設定は、読めた場合だけ残ります。Proは「購入を復元」で戻せます。',
  },
);
