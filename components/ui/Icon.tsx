import { StyleSheet, View } from 'react-native';

import IconSet, { type IconName } from '@/lib/theme/iconSet';
import { translucent } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 22, color }: Props) {
  const { muted } = usePalette();
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={color ?? muted}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}

export function IconAvatar({ name, size = 40, color }: Props) {
  const { accent } = usePalette();
  const tint = color ?? accent;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: translucent(tint) }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={tint} />
    </View>
  );
}

/** For Paper's `icon` props. Its own icons are unnamed images to a browser's screen reader. */
export const iconSource = (name: IconName, size?: number) =>
  function PaperIcon(props: { size: number; color: string }) {
    return <Icon name={name} size={size ?? props.size} color={props.color} />;
  };

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
