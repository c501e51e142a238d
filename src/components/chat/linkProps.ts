import { Linking, type TextProps } from 'react-native';

export const linkProps = (url: string): TextProps => ({
  role: 'link',
  onPress: () =>
    void Linking.openURL(url).catch((error: unknown) =>
      console.warn('No app opens the link:', error),
    ),
});
