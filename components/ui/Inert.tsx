import { Platform, View, type ViewProps } from 'react-native';

/** Keeps a browser's Tab key out of its children while `when` holds. Phones go by `aria-hidden`. */
export function Inert({ when = true, ...rest }: ViewProps & { when?: boolean }) {
  return <View {...rest} {...(Platform.OS === 'web' && { inert: when })} />;
}
