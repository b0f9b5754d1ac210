import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Files } from './files';

export const deviceFiles: Files = {
  async pick() {
    // Android reports some .json files as application/octet-stream, so content decides.
    // There the file is read in place: Expo Go may not read the picker's copy, which is outside its sandbox.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: Platform.OS !== 'android',
    });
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

  async sharePicture(name, view, pixels) {
    // iOS takes the size in points, and Android in pixels.
    const size = Platform.OS === 'ios' ? pixels / PixelRatio.get() : pixels;
    const path = await captureRef(view, {
      format: 'png',
      width: size,
      height: size,
      result: 'tmpfile',
      fileName: name.replace('.png', ''),
    });
    // iOS gives a bare path, and sharing needs a URL.
    const uri = path.startsWith('/') ? `file://${path}` : path;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
