import { join } from 'node:path';
import { NEEDS, type Needs } from './needs';
import { captures, type Check, MODULES, type Project, readAll } from './project';

const withoutComments = (xml: string): string => xml.replace(/<!--.*?-->/gs, '');

const linkedNeeds = ({ libraries }: Project): [user: string, needs: Needs][] =>
  ['react-native', ...libraries.map(({ name }) => name)].map((name) => [name, NEEDS[name] ?? {}]);

export const everyLibraryIsClassified: Check = ({ libraries }) =>
  libraries
    .filter(({ name }) => !(name in NEEDS))
    .map(
      ({ name }) => `${name} has native code: say what it needs in scripts/phone-checks/needs.ts`,
    );

export const androidPermissionsAreDeclared: Check = (project) => {
  const tags = captures(withoutComments(project.manifest), /<uses-permission\s([^>]*)>/g);
  const isDeclared = (permission: string, upTo: number | 'always'): boolean =>
    tags.some((tag) => {
      const lastSdk = Number(/maxSdkVersion="(\d+)"/.exec(tag)?.[1] ?? Infinity);
      return (
        tag.includes(`"android.permission.${permission}"`) &&
        lastSdk >= (upTo === 'always' ? Infinity : upTo)
      );
    });
  const askedFor = captures(
    project.appCode,
    /(?:android\.permission|PERMISSIONS(?:\.ANDROID)?)\.([A-Z_]+)\b(?!\.)/g,
  );
  const ofTheApp: Needs = {
    permissions: Object.fromEntries(askedFor.map((name) => [name, 'always'])),
  };
  return [...linkedNeeds(project), ['src/', ofTheApp] as const].flatMap(
    ([user, { permissions = {} }]) =>
      Object.entries(permissions)
        .filter(([permission, upTo]) => !isDeclared(permission, upTo))
        .map(([permission]) => `AndroidManifest.xml lacks ${permission}, which ${user} needs`),
  );
};

/** The sources of those handlers of react-native-permissions that the Podfile builds in. */
function permissionHandlers(podfile: string): string {
  const list = /^setup_permissions\((.*?)\)/ms.exec(podfile.replace(/#.*/g, ''))?.[1] ?? '';
  return captures(list, /['"](\w+)['"]/g)
    .map((name) => readAll(join(MODULES, 'react-native-permissions/ios', name), /\.mm$/))
    .join('\n');
}

export const iosUsageTextsAreDeclared: Check = (project) => {
  const declared = captures(
    withoutComments(project.infoPlist),
    /<key>(\w+)<\/key>\s*<string>\s*[^<\s]/g,
  );
  const handlers = permissionHandlers(project.podfile);
  const ofHandlers: Needs = { usageTexts: captures(handlers, /"(NS\w+UsageDescription)"/g) };
  const textless = [...linkedNeeds(project), ['the Podfile', ofHandlers] as const].flatMap(
    ([user, { usageTexts = [] }]) =>
      usageTexts
        .filter((key) => !declared.includes(key))
        .map((key) => `Info.plist lacks a text for ${key}, which ${user} needs`),
  );
  const unhandled = captures(project.appCode, /PERMISSIONS\.IOS\.([A-Z_]+)/g)
    .filter((name) => !handlers.includes(`"ios.permission.${name}"`))
    .map((name) => `The Podfile's setup_permissions lacks ${name}, which src/ asks for`);
  return [...textless, ...unhandled];
};
