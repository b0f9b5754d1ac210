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
    backupHint: 'Export, import, delete all data',
    proHint: 'Buy once, or restore',
    diagnostics: 'Diagnostics',
    diagnosticsHint:
      'Notes anonymous crash and usage events while the app is open, never amounts or notes. Nothing is sent.',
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
    backupHint: '書き出し・読み込み・全データ削除',
    proHint: '購入・復元',
    diagnostics: '診断データ',
    diagnosticsHint:
      'アプリの使用中だけ、エラーと利用状況を匿名で端末内に記録します。金額やメモは含まず、どこにも送信しません。',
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
      'There is no account and no cloud. Your records leave only when you export a backup or share a card.',
    noAds: 'No ads',
    noAdsBody: 'Recording, charts and backup are free for good.',
  },
  {
    version: 'バージョン {{version}}',
    privacy: 'データはこの端末の中だけ',
    privacyBody:
      'アカウントもクラウドもありません。バックアップの書き出しやカードのシェアをしない限り、記録が外に出ることはありません。',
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
    nothing: 'No Pro purchase was found for this store account.',
    error:
      "That didn't go through. Check your connection and try again. Pro is never charged twice.",
    test: 'Test purchase, no charge',
    noStore: 'Pro is bought in the phone app.',
    staysFree: 'Recording, charts and backup stay free.',
  },
  {
    title: 'Pro',
    see: 'Proを見る',
    pitch: '買い切りで、月額料金はありません',
    thanks: 'Proをご利用中です。ありがとうございます！',
    active: '利用中',
    history: '先々月以前の履歴もすべて表示',
    themes: '9色×5トーンのテーマ',
    icons: 'カテゴリ用の65種類のアイコン',
    family: '最大6人でファミリー共有（記録は共有されません）',
    buy: '購入する',
    buyFor: '{{price}}で購入する',
    restore: '購入を復元',
    pending: '承認待ちです',
    nothing: 'このストアアカウントでは、Proの購入が見つかりませんでした。',
    error:
      '処理を完了できませんでした。通信状況を確認して、もう一度お試しください。二重に請求されることはありません。',
    test: 'テスト購入のため、料金はかかりません',
    noStore: 'Proはスマートフォン版のアプリで購入できます。',
    staysFree: '記録・グラフ・バックアップは、ずっと無料です。',
  },
);
