/** What a library needs of the app, for the way that we use it. Its own manifest is merged in anyway. */
export interface Needs {
  /** Android permissions. A number is the last API level that needs it. */
  permissions?: Record<string, number | 'always'>;
  /** Keys of Info.plist. iOS closes an app that uses something without its text. */
  usageTexts?: string[];
  /** The Gradle property that sets its KSP version, if it uses KSP. */
  kspProperty?: string;
}

/** Every native library has a row. Read its docs and native sources before writing `{}`. */
export const NEEDS: Record<string, Needs> = {
  // Calls to a server, which may stand at the event's site.
  'react-native': {
    permissions: { INTERNET: 'always', ACCESS_LOCAL_NETWORK: 'always' },
    usageTexts: ['NSLocalNetworkUsageDescription'],
  },
  '@react-native-async-storage/async-storage': { kspProperty: 'AsyncStorage_kspVersion' },
  '@react-native-clipboard/clipboard': {},
  '@react-native-community/datetimepicker': {},
  '@react-native-community/netinfo': {},
  '@react-native-picker/picker': {},
  '@sayem314/react-native-keep-awake': {},
  // Face ID would need its text, but the tokens are kept without biometrics.
  'react-native-keychain': {},
  // Its needs follow from what the app asks for, which permissions.ts reads.
  'react-native-permissions': {},
  'react-native-safe-area-context': {},
  'react-native-screens': {},
  'react-native-svg': {},
  // The microphone, and Chromium's choice of earphones during a call.
  'react-native-webview': {
    permissions: {
      RECORD_AUDIO: 'always',
      MODIFY_AUDIO_SETTINGS: 'always',
      BLUETOOTH: 30,
      BLUETOOTH_CONNECT: 'always',
    },
    usageTexts: ['NSMicrophoneUsageDescription'],
  },
};

/** Names that a package looks for in React or React Native, and does without. */
export const OPTIONAL_IMPORTS: Record<string, string[]> = {};
