import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '~/scripts/steps.js';
import { packageOf, type Source } from './bundle';
import { type Library, MODULES, type Platform, read } from './project';

/** The bundled packages that have native code, React Native itself aside. */
export function nativePackages(sources: Source[]): string[] {
  return [...new Set(sources.flatMap((source) => packageOf(source) ?? []))].filter(
    (name) =>
      name !== 'react-native' &&
      existsSync(join(MODULES, name)) &&
      readdirSync(join(MODULES, name)).some((file) => file.endsWith('.podspec')),
  );
}

export function linkingFaults(
  platform: Platform,
  packages: string[],
  libraries: Library[],
): string[] {
  if (packages.length === 0) return ['The bundle uses no native package, which cannot be right'];
  const linked = libraries.filter(
    ({ podspec, gradle }) => (platform === 'ios' ? podspec : gradle) !== null,
  );
  return packages
    .filter((name) => !linked.some((library) => library.name === name))
    .map((name) => `The ${platform} bundle uses ${name}, which is not linked`);
}

/** Runs codegen into the folder. */
export function codegenFaults(platform: Platform, packages: string[], folder: string): string[] {
  const script = join(MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
  execFileSync(process.execPath, [script, '-p', ROOT, '-t', platform, '-o', folder], { cwd: ROOT });
  const made = existsSync(folder) ? readdirSync(folder, { recursive: true }).join('\n') : '';
  return packages.flatMap((name) => {
    const { codegenConfig } = JSON.parse(read(join(MODULES, name, 'package.json'))) as {
      codegenConfig?: { name: string };
    };
    return codegenConfig && !made.includes(codegenConfig.name)
      ? `Codegen made no ${platform} code for ${name}`
      : [];
  });
}
