// The default store is localStorage, which unlike IndexedDB finishes a write while the page closes.
export { default as storage } from '@react-native-async-storage/async-storage';
