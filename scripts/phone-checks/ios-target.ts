import { captures, type Check, isOlder } from './project';

// As in `:ios => "15.1"`, `ios: '15.1'`, `ios.deployment_target = "15.1"` and `min_ios_version = "15.1"`.
const POD_MINIMUM =
  /(?:\b|_)ios(?:\.deployment_target|_version)?\s*(?:=>|[:=,])\s*["'](\d[\d.]*)["']/g;

/** The app must not install on an iOS that its 3D page, or one of its libraries, cannot run on. */
export const iosTargetFits: Check = ({ xcodeProject, podfile, pageTargets, libraries }) => {
  const [target, ...others] = new Set(
    captures(xcodeProject, /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g),
  );
  if (!target || others.length > 0)
    return ['The Xcode project must have one iOS target throughout'];
  const ofPage = captures(pageTargets.join(), /ios([\d.]+)/g);
  const minimums = [
    { user: 'the 3D page', versions: ofPage },
    ...libraries.map(({ name, podspec }) => ({
      user: name,
      versions: captures(podspec ?? '', POD_MINIMUM),
    })),
  ];
  const faults = minimums.flatMap(({ user, versions }) =>
    versions
      .filter((version) => isOlder(target, version))
      .map((version) => `The app installs on iOS ${target}, but ${user} needs ${version}`),
  );
  if (ofPage.length === 0) faults.push('build.target in vite.config.ts names no iOS version');
  if (/^platform :ios, ["'](.+)["']/m.exec(podfile)?.[1] !== target)
    faults.push(`The Podfile's platform must be '${target}', as in the Xcode project`);
  return faults;
};
