import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

export const copyText = async (text: string): Promise<void> => Clipboard.setString(text);

/** Null where there is no share sheet. */
export const shareText: ((message: string) => Promise<unknown>) | null = (message) =>
  Share.share({ message });
