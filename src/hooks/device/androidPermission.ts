import { type Permission, PermissionsAndroid, Platform } from 'react-native';

interface Question {
  permission: Permission;
  /** The first API level that asks the user. Earlier ones grant it when the app is installed. */
  sinceSdk: number;
  isDue: () => Promise<boolean>;
}

/** Asks for a permission that the app goes on without, so it neither fails nor tells the answer. */
export async function askOnAndroid({ permission, sinceSdk, isDue }: Question): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < sinceSdk) return;
  try {
    if (!(await PermissionsAndroid.check(permission)) && (await isDue()))
      await PermissionsAndroid.request(permission);
  } catch (error) {
    console.warn(`Could not ask for ${permission}:`, error);
  }
}
