import type { TextInputProps } from 'react-native';

/** On a phone, Return starts a new line and the button sends. */
export const enterToSend: (send: () => void) => TextInputProps = () => ({});
