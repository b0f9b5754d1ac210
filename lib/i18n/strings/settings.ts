import { defineStrings } from './defineStrings';

export const settings = defineStrings(
  {
    categoriesHint: 'Add, rename, reorder, hide',
    theme: 'Theme',
    themeLocked: 'Nine colours in five tones, with Pro',
    tone: 'Tone',
    weekStart: 'Week starts on',
    sunday: 'Sunday',
    monday: 'Monday',
    backupHint: 'For safety, and for a new phone',
    proHint: 'Buy once, or restore',
    diagnostics: 'Diagnostics',
    diagnosticsHint:
      'Notes anonymous crash and usage events while the app is open, never amounts or notes. Nothing is sent.',
    openOnPad: 'Open on the number pad',
    openOnPadHint: 'The app starts ready to record.',
    aboutHint: 'Version and privacy policy',
    about: 'About',
  },
  {
    categoriesHint: '追加・名前の変更・並べ替え・非表示',
    theme: 'テーマ',
    themeLocked: 'Proなら9色×5トーンから選べます',
    tone: 'トーン',
    weekStart: '週の始まり',
    sunday: '日曜日',
    monday: '月曜日',
    backupHint: '機種変更や、万一のときに',
    proHint: '購入・復元',
    diagnostics: '診断データ',
    diagnosticsHint:
      'アプリの使用中だけ、エラーと利用状況を匿名で端末内に記録します。金額やメモは含まず、どこにも送信しません。',
    openOnPad: '開いたらすぐ入力',
    openOnPadHint: 'アプリを開くと、金額の入力から始まります。',
    aboutHint: 'バージョン・プライバシーポリシー',
    about: 'このアプリについて',
  },
);

export const tones = defineStrings(
  {
    pale: 'Pale',
    soft: 'Soft',
    standard: 'Standard',
    vivid: 'Vivid',
    deep: 'Deep',
  },
  {
    pale: 'ペール',
    soft: 'ソフト',
    standard: '標準',
    vivid: 'ビビッド',
    deep: 'ディープ',
  },
);

export const about = defineStrings(
  {
    version: 'Version {{version}}',
    privacy: 'Everything stays on this device',
    privacyBody:
      'There is no account and no cloud. Your records leave only when you export a backup, share a card or transfer them straight to a new phone.',
    noAds: 'No ads',
    noAdsBody: 'Recording, charts and backup are free for good.',
  },
  {
    version: 'バージョン {{version}}',
    privacy: 'データはこの端末の中だけ',
    privacyBody:
      'アカウントもクラウドもありません。記録が外に出るのは、自分でバックアップやカードを送ったときと、端末どうしで直接引き継いだときだけです。',
    noAds: '広告はありません',
    noAdsBody: '記録・グラフ・バックアップは、ずっと無料です。',
  },
);

export const pro = defineStrings(
  {
    title: 'Pro',
    see: 'See Pro',
    pitch: 'One purchase. No subscription.',
    thanks: 'Pro is active. Thank you!',
    active: 'Active',
    history: 'Your full history, beyond this month and last',
    themes: 'Themes in nine colours and five tones',
    icons: '65 icons for your categories',
    family: 'Family sharing for up to six people. Records stay private to each.',
    buy: 'Buy',
    buyFor: 'Buy for {{price}}',
    restore: 'Restore',
    pending: 'Pending approval',
    unfinished: "Restore didn't finish, so nothing has changed.",
    nothing: 'No Pro purchase was found for this store account.',
    failures: {
      offline: "You're offline. Connect to reach the store, then try again.",
      price: "The store didn't give a price. Please try again in a moment.",
      buy: "The purchase didn't go through. Please try again: Pro is never charged twice.",
      restore: "The store couldn't check your purchases. Please try again in a moment.",
      notStored:
        "You own Pro, but this device couldn't save that. Free up some space, then retry. You won't be charged again.",
    },
    test: 'Test purchase, no charge',
    noStore: 'Pro is bought in the phone app.',
    staysFree: 'Recording, charts and backup stay free.',
  },
  {
    title: 'Pro',
    see: 'Proを見る',
    pitch: '買い切りで、月額料金はありません',
    thanks: 'Proを使ってくれて、ありがとう！',
    active: '利用中',
    history: '2か月より前の履歴もぜんぶ見られる',
    themes: '9色×5トーンのテーマ',
    icons: 'カテゴリ用の65種類のアイコン',
    family: '最大6人でファミリー共有（記録は共有されません）',
    buy: '購入する',
    buyFor: '{{price}}で購入する',
    restore: '購入を復元',
    pending: '承認待ちです',
    unfinished: '復元は途中で止まりました。何も変わっていません。',
    nothing: 'このストアアカウントでは、Proの購入が見つかりませんでした。',
    failures: {
      offline: 'オフラインです。ネットにつないでから、もう一度試してみてください。',
      price: 'ストアから価格を受け取れませんでした。少し待ってから試してみてください。',
      buy: '購入できませんでした。もう一度試してみてください。二重に請求されることはありません。',
      restore: 'ストアで購入を確認できませんでした。少し待ってから試してみてください。',
      notStored:
        'Proは購入できていますが、この端末に保存できませんでした。空き容量を作って、もう一度試してください。再び請求されることはありません。',
    },
    test: 'テスト購入のため、料金はかかりません',
    noStore: 'Proはスマートフォン版のアプリで購入できます。',
    staysFree: '記録・グラフ・バックアップは、ずっと無料です。',
  },
);
