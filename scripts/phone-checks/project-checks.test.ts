import { expect, test } from 'vitest';
import { type Library, type Project, readProject } from './project';
import { projectFaults } from './project-checks';

const project = await readProject();
type Text = { [Key in keyof Project]: Project[Key] extends string ? Key : never }[keyof Project];

const edited = (file: Text, from: string | RegExp, to = '') => ({
  [file]: project[file].replace(from, to),
});
const without = (permission: string) =>
  edited('manifest', new RegExp(`<uses-permission[^>]*\\.${permission}"[^>]*>`));
const withKsp = (version: string) => edited('gradleProperties', /(?<=kspVersion=).*/, version);
const withCode = (appCode: string) => ({ appCode });
const withLibrary = (library: Partial<Library>) => ({
  libraries: [
    ...project.libraries,
    { name: 'react-native-svg', podspec: '', gradle: '', ...library },
  ],
});

test('the projects as they stand have no fault', () => {
  expect(project.libraries.map(({ name }) => name)).toContain('react-native-webview');
  expect(projectFaults(project)).toEqual([]);
});

test.each<[string, Partial<Project>, string]>([
  // The faults of 0.1.0.
  ['no KSP pin', edited('gradleProperties', /^AsyncStorage_ksp.*/m), 'set AsyncStorage_kspVersion'],
  ["AsyncStorage's fallback", withKsp('2.1.0-1.0.28'), 'is for Kotlin 2.1.0'],
  ['no BLUETOOTH', without('BLUETOOTH'), 'lacks BLUETOOTH, which react-native-webview'],
  ['no BLUETOOTH_CONNECT', without('BLUETOOTH_CONNECT'), 'lacks BLUETOOTH_CONNECT'],
  ['no local network', without('ACCESS_LOCAL_NETWORK'), 'lacks ACCESS_LOCAL_NETWORK'],
  [
    'iOS 15.1',
    edited('xcodeProject', /(?<=DEPLOYMENT_TARGET = ).*;/g, '15.1;'),
    'the 3D page needs',
  ],
  [
    "React Native's own iOS minimum",
    edited('podfile', /(?<=platform :ios, ).*/, 'min_ios_version_supported'),
    "Podfile's platform",
  ],
  // Others of their kinds.
  ['a KSP from before AGP 9', withKsp('2.3.0'), 'must be 2.3.1 or later'],
  [
    'an unclassified library',
    withLibrary({ name: 'react-native-new' }),
    'react-native-new has native code',
  ],
  [
    'a library that takes up KSP',
    withLibrary({ gradle: 'id("com.google.devtools.ksp")' }),
    'give its kspProperty',
  ],
  [
    'a pod for a later iOS',
    withLibrary({ podspec: 's.platforms = { :ios => "99.0" }' }),
    'svg needs 99.0',
  ],
  [
    'a pod that says so another way',
    withLibrary({ podspec: "s.ios.deployment_target = '99'" }),
    'svg needs 99',
  ],
  ['a page for a later iOS', { pageTargets: ['ios99'] }, 'the 3D page needs 99'],
  ['a page for no iOS in particular', { pageTargets: ['esnext'] }, 'names no iOS'],
  [
    'one stray iOS target',
    edited('xcodeProject', /(?<=DEPLOYMENT_TARGET = ).*;/, '15.1;'),
    'one iOS target',
  ],
  [
    'a permission that ends too early',
    edited('manifest', 'maxSdkVersion="30"', 'maxSdkVersion="28"'),
    'lacks BLUETOOTH,',
  ],
  [
    'a permission in a comment',
    edited('manifest', /<uses-permission.*INTERNET.*/, '<!-- $& -->'),
    'lacks INTERNET',
  ],
  [
    'asking Android for more',
    withCode('request(PERMISSIONS.ANDROID.READ_SMS)'),
    'lacks READ_SMS, which src/',
  ],
  [
    'asking iOS for more',
    withCode('request(PERMISSIONS.IOS.SIRI)'),
    'setup_permissions lacks SIRI',
  ],
  [
    'a handler with no text',
    edited('podfile', "'Microphone'", "'Microphone', 'Siri'"),
    'NSSiriUsageDescription',
  ],
  [
    'an empty usage text',
    edited('infoPlist', /(?<=NSMicrophoneUsageDescription<\/key>\s*<string>)[^<]*/),
    'NSMicrophoneUsageDescription',
  ],
  ['a server that is no address', { serverUrl: 'htps://events.example.com' }, 'serverUrl'],
])('%s is found', (_, fault, words) => {
  expect(projectFaults({ ...project, ...fault })).toContainEqual(expect.stringContaining(words));
});
