import { StyleSheet } from 'react-native';

import { ActionButton } from './ActionButton';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Txt } from './Txt';

type Props = {
  icon: IconName;
  title?: string;
  body: string;
  action: string;
  testID?: string;
  onPress: () => void;
};

/** What a screen shows when it has nothing to list: why, and what to do next. */
export function Invitation({ icon, title, body, action, testID, onPress }: Props) {
  return (
    <Card padded style={styles.card}>
      <IconDisc name={icon} size={48} />
      {title && (
        <Txt kind="heading" centred>
          {title}
        </Txt>
      )}
      <Txt ink="muted" centred>
        {body}
      </Txt>
      <ActionButton testID={testID} label={action} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
