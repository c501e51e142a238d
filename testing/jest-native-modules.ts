// Stand-ins for the packages with native code: each package's own mock where it has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native/Libraries/PermissionsAndroid/NativePermissionsAndroid', () => ({
  __esModule: true,
  default: { checkPermission: async () => true },
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('react-native-keychain', () => {
  const services = new Map<string, { username: string; password: string }>();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }: any) => services.get(service) ?? false,
    setGenericPassword: async (username: string, password: string, { service }: any) =>
      services.set(service, { username, password }),
    resetGenericPassword: async ({ service }: any) => services.delete(service),
  };
});

// It shows its props to the test, and `posted` holds what the app has sent to the page.
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle, useState } = require('react');
  function WebView({ ref, ...props }: any) {
    const [posted] = useState([]);
    useImperativeHandle(
      ref,
      () => ({ postMessage: (text: string) => posted.push(JSON.parse(text)) }),
      [posted],
    );
    return createElement('WebView', { ...props, posted, testID: 'web-view' });
  }
  return { WebView };
});
