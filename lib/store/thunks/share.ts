import type { View } from 'react-native';

import type { Change } from './commit';

export const shareCard =
  (card: View): Change =>
  (_, __, { openFiles }) =>
    openFiles()
      .sharePicture('savings-card.png', card)
      .then(
        () => null,
        () => 'shareFailed',
      );
