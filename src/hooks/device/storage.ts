import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { forgiving } from '~/client/user-storage';

export const storage = forgiving(createAsyncStorage('foyer'));
