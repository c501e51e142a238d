import localStore from '@react-native-async-storage/async-storage';
import { forgiving } from '~/client/user-storage';

// The default store is localStorage, which unlike IndexedDB finishes a write while the page closes.
export const storage = forgiving(localStore);
