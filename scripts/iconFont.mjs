// Cuts MaterialCommunityIcons down to the icons that the source names.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const VENDOR = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = JSON.parse(readFileSync(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'));

const source = ['components', 'hooks', 'lib/domain']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
  .map((path) => readFileSync(path, 'utf8'))
  .join();
const quoted = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
const used = Object.entries(glyphs).filter(([name]) => quoted.has(name));

const characters = used.map(([, code]) => String.fromCodePoint(code)).join('');
const font = readFileSync(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`);
writeFileSync('assets/fonts/icons.ttf', await subsetFont(font, characters));
writeFileSync('assets/fonts/icons.json', `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
