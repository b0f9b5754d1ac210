import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/lib/theme/iconSet';

import { Button } from './Button';
import { Card } from './Card';
import { IconAvatar } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title?: string;
  body: string;
  action: string;
  testID?: string;
  onPress: () => void;
  children?: ReactNode;
};

/** What a screen shows when it has nothing to list: why, and what to do next. */
export function EmptyMessage({ icon, title, body, action, testID, onPress, children }: Props) {
  return (
    <Card padded style={styles.card}>
      <IconAvatar name={icon} size={48} />
      {title && (
        <Text variant="titleMedium" centered>
          {title}
        </Text>
      )}
      <Text color="muted" centered>
        {body}
      </Text>
      {children}
      <Button testID={testID} label={action} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
