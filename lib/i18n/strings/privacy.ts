import { defineStrings } from './defineStrings';

export const privacy = defineStrings(
  {
    title: 'Privacy policy',
    sections: {
      collected: {
        heading: 'We collect nothing',
        body: 'The app has no account, server, advertising or tracking. It sends its publisher nothing about you or your records.',
      },
      stored: {
        heading: 'What is on your device',
        body: 'Your records, categories, goals, badges, favourites, held items, settings and whether you have Pro. The app keeps them out of iCloud and Google backups. On Android 12 and later they can go along in a direct transfer to a new phone.',
      },
      shared: {
        heading: 'What leaves it',
        body: 'Only a backup, a rescue file or a picture that you choose to share, and only to where you send it. These files are not encrypted. A copy can stay in the app’s cache until the system clears it.',
      },
      purchases: {
        heading: 'Purchases',
        body: 'The App Store or Google Play sells Pro, under its own privacy policy. The app asks the store for the price and whether you own Pro. It never sees your payment details.',
      },
      diagnostics: {
        heading: 'Diagnostics',
        body: 'The last 100 anonymous events, such as “a save failed”, are held in memory until the app closes. They have no amounts, notes or names, and are sent nowhere. You can switch them off.',
      },
      web: {
        heading: 'In a browser',
        body: 'Your data stays in that browser, with no cookies. The site’s host sees ordinary requests for its pages, with your network address and the page’s address, which can hold an amount or a category from a link.',
      },
      deleting: {
        heading: 'Deleting, and questions',
        body: 'Settings → Backup → Delete all data removes your records, and removing the app removes everything. For questions, use the contact on the app’s store page.',
      },
    },
  },
  {
    title: 'プライバシーポリシー',
    sections: {
      collected: {
        heading: '何も集めません',
        body: 'このアプリには、アカウント・サーバー・広告・トラッキングがありません。あなたや記録についての情報を、提供元に送ることはありません。',
      },
      stored: {
        heading: '端末に保存するもの',
        body: '記録、カテゴリ、目標、バッジ、お気に入り、保留中のもの、設定、Proかどうかです。iCloudやGoogleのバックアップには入りません。Android 12以降では、新しい端末への直接転送で引き継げることがあります。',
      },
      shared: {
        heading: '端末の外に出るもの',
        body: 'あなたがシェアしたバックアップ・復旧用ファイル・画像だけが、選んだ送り先に届きます。ファイルは暗号化されていません。システムが消すまで、アプリのキャッシュにコピーが残ることがあります。',
      },
      purchases: {
        heading: '購入について',
        body: 'ProはApp StoreまたはGoogle Playが、それぞれのプライバシーポリシーのもとで販売します。アプリがストアに聞くのは、価格と購入済みかどうかだけです。支払い情報は受け取りません。',
      },
      diagnostics: {
        heading: '診断データ',
        body: '「保存に失敗した」などの匿名のできごとを、最新の100件だけ、アプリを閉じるまでメモリに置きます。金額・メモ・名前は含まず、どこにも送りません。オフにもできます。',
      },
      web: {
        heading: 'ブラウザで使うとき',
        body: 'データはそのブラウザの中だけに保存し、Cookieは使いません。サイトの配信元には、通常のアクセスとしてIPアドレスとページのURLが伝わります。URLには、リンクの金額やカテゴリが含まれることがあります。',
      },
      deleting: {
        heading: '削除とお問い合わせ',
        body: '「設定」→「バックアップ」→「データをぜんぶ消す」で記録を消せます。アプリを削除すれば、すべて消えます。お問い合わせは、ストアのページにある連絡先へどうぞ。',
      },
    },
  },
);
