import type { View } from 'react-native';

import type { WriteThunk } from './commit';

export const shareCard =
  (card: View): WriteThunk =>
  (_, __, { openFiles }) =>
    openFiles()
      .sharePicture('savings-card.png', card)
      .then(
        () => null,
        () => 'shareFailed',
      );
