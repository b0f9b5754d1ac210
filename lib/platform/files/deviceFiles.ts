import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Files } from './files';

export const deviceFiles: Files = {
  async pick() {
    // Android reports some .json files as application/octet-stream, so content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { size: asset.size ?? file.size, read: () => file.bytes() };
  },

  async shareJson(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async sharePicture(name, view) {
    const path = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      fileName: name.replace('.png', ''),
    });
    // iOS gives a bare path, and sharing needs a URL.
    const uri = path.startsWith('/') ? `file://${path}` : path;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
