import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { resolveConfig } from 'vite';
import app from '~/app.json';
import { ROOT } from '~/scripts/steps.js';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];
export const MODULES = join(ROOT, 'node_modules');

/** A package that autolinking builds into the app. Null where it is not linked. */
export interface Library {
  name: string;
  podspec: string | null;
  gradle: string | null;
}

/** What the checks read. They take it as a value, so that a test can hand them a faulty one. */
export interface Project {
  libraries: Library[];
  manifest: string;
  rootGradle: string;
  gradleProperties: string;
  /** React Native's version catalog, which chooses the Android Gradle Plugin. */
  gradleVersions: string;
  infoPlist: string;
  podfile: string;
  xcodeProject: string;
  /** The browsers that the 3D page is built for. */
  pageTargets: string[];
  serverUrl: string;
  /** All of `src/` that a phone runs. */
  appCode: string;
}

/** Returns a sentence for each fault. */
export type Check = (project: Project) => string[];

interface Autolinking {
  project: Partial<Record<Platform, unknown>>;
  dependencies: Record<
    string,
    { platforms: { ios?: { podspecPath: string } | null; android?: { sourceDir: string } | null } }
  >;
}

export const read = (path: string): string => readFileSync(resolve(ROOT, path), 'utf8');

/** The files under a folder whose names match, as one text. */
export const readAll = (folder: string, names: RegExp): string =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true, encoding: 'utf8' }) : [])
    .filter((name) => names.test(name))
    .map((name) => read(join(folder, name)))
    .join('\n');

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);

export const isOlder = (version: string, than: string): boolean =>
  version.localeCompare(than.replace(/(\.0)+$/, ''), 'en', { numeric: true }) < 0;

function readLibraries(): Library[] {
  const cli = [join(MODULES, 'react-native/cli.js'), 'config'];
  const { project, dependencies } = JSON.parse(
    execFileSync(process.execPath, cli, { cwd: ROOT, encoding: 'utf8' }),
  ) as Autolinking;
  const lost = PLATFORMS.find((platform) => !project[platform]);
  if (lost) throw new Error(`Autolinking found no ${lost} project`);
  return Object.entries(dependencies).map(
    ([
      name,
      {
        platforms: { ios, android },
      },
    ]) => ({
      name,
      podspec: ios ? read(ios.podspecPath) : null,
      gradle: android ? readAll(android.sourceDir, /\.gradle(\.kts)?$/) : null,
    }),
  );
}

export async function readProject(): Promise<Project> {
  const { build } = await resolveConfig({ root: ROOT }, 'build');
  return {
    libraries: readLibraries(),
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    rootGradle: read('android/build.gradle'),
    gradleProperties: read('android/gradle.properties'),
    gradleVersions: read('node_modules/@react-native/gradle-plugin/gradle/libs.versions.toml'),
    infoPlist: read('ios/Foyer/Info.plist'),
    podfile: read('ios/Podfile'),
    xcodeProject: read('ios/Foyer.xcodeproj/project.pbxproj'),
    pageTargets: [build.target || []].flat(),
    serverUrl: app.serverUrl,
    appCode: readAll(join(ROOT, 'src'), /(?<!\.test|\.web)\.tsx?$/),
  };
}
