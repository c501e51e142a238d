import type { TextInputProps } from 'react-native';

// Safari ends a composition before the keydown that confirms it, and leaves only this code.
const IME_KEY_CODE = 229;

/** Enter sends, unless it confirms Japanese or Chinese input. Shift+Enter starts a new line. */
export const enterToSend = (send: () => void): TextInputProps => ({
  onKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    send();
  },
});
