import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';

/** A row of a form card whose value is not typed. */
export function FieldGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={layout.inset}>
      <Text variant="bodySmall" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}
