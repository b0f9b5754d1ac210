// Writes the privacy policy as a plain page beside a web build, for the stores to link to.
import { writeFileSync } from 'node:fs';

import { createElement as h } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { common } from '@/lib/i18n/strings/common';
import { privacy } from '@/lib/i18n/strings/privacy';

const articles = ['en', 'ja'].map((lang) =>
  h(
    'article',
    { key: lang, id: lang, lang },
    h('h1', null, `${common[lang].appName}: ${privacy[lang].title}`),
    Object.values(privacy[lang].sections).map(({ heading, body }) =>
      h('section', { key: heading }, h('h2', null, heading), h('p', null, body)),
    ),
  ),
);

writeFileSync(
  `${process.argv[2]}/privacy.html`,
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${privacy.en.title}</title>
<body style="font: 16px/1.6 system-ui; max-width: 40em; margin: auto; padding: 1em">
${renderToStaticMarkup(articles)}
`,
);
