// Checks as much of the phone app as can be checked with neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run, runTool } from './steps.js';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT = join(ROOT, '.cache/phone');
const MODULES = join(ROOT, 'node_modules');
const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type Linked = Record<string, { platforms: Record<string, unknown> }>;

const readJson = <Shape>(path: string): Shape => JSON.parse(readFileSync(path, 'utf8')) as Shape;
const kilobytes = (path: string): string => `${Math.round(statSync(path).size / 1024)} KB`;

/** Returns the path of each source file in the bundle. */
function bundle(platform: string, path: string): string[] {
  runTool('react-native/cli.js', [
    ...['bundle', '--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', path, '--sourcemap-output', `${path}.map`, '--max-workers', '2'],
  ]);
  const { sections } = readJson<{ sections: { map: { sources: string[] } }[] }>(`${path}.map`);
  const sources = sections.flatMap(({ map }) => map.sources);
  const strays = sources.filter((source) =>
    /\.web\.tsx?$|react-native-web[/\\]|react-dom/.test(source),
  );
  assert.deepEqual(strays, [], `Browser code got into the ${platform} bundle`);
  console.log(`${platform}: release bundle, ${kilobytes(path)}`);
  return sources.map((source) => source.replaceAll('\\', '/'));
}

function compileBytecode(platform: string, path: string): void {
  const build = HERMES_BUILDS[process.platform];
  if (!build || (process.platform === 'linux' && process.arch !== 'x64')) {
    return console.log(
      `${platform}: Hermes SKIPPED, no compiler for ${process.platform}/${process.arch}`,
    );
  }
  const compiler = join(MODULES, 'hermes-compiler/hermesc', build);
  run(compiler, ['-emit-binary', '-O', '-w', '-out', `${path}.hbc`, path]);
  console.log(`${platform}: Hermes bytecode, ${kilobytes(`${path}.hbc`)}`);
}

/** The bundled packages that have native code, React Native itself aside. */
function nativePackages(sources: string[]): string[] {
  const names = sources.flatMap(
    (source) => /node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  return [...new Set(names)].filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(join(MODULES, name)).some((file) => file.endsWith('.podspec')),
  );
}

function checkAutolinking(platform: string, packages: string[]): void {
  const cli = [join(MODULES, 'react-native/cli.js'), 'config', '--platform', platform];
  const { project, dependencies } = JSON.parse(
    execFileSync(process.execPath, cli, { cwd: ROOT, encoding: 'utf8' }),
  ) as { project: Record<string, unknown>; dependencies: Linked };
  assert.ok(project[platform], `No ${platform} project was found`);
  assert.ok(packages.length > 0, 'The bundle uses no native package, which cannot be right');
  const unlinked = packages.filter((name) => !dependencies[name]?.platforms[platform]);
  assert.deepEqual(unlinked, [], `The ${platform} bundle uses packages that are not linked`);
  console.log(`${platform}: ${packages.length} native packages, all linked`);
}

function checkCodegen(platform: string, packages: string[]): void {
  const folder = join(OUTPUT, `codegen-${platform}`);
  const script = join(MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
  execFileSync(process.execPath, [script, '-p', ROOT, '-t', platform, '-o', folder], { cwd: ROOT });
  const made = existsSync(folder) ? readdirSync(folder, { recursive: true }).join('\n') : '';
  const specs = packages.flatMap(
    (name) =>
      readJson<{ codegenConfig?: { name: string } }>(join(MODULES, name, 'package.json'))
        .codegenConfig?.name ?? [],
  );
  const missing = specs.filter((spec) => !made.includes(spec));
  assert.deepEqual(missing, [], `Codegen made no ${platform} code for some packages`);
  console.log(`${platform}: codegen for ${specs.length} packages`);
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });
for (const platform of PLATFORMS) {
  const path = join(OUTPUT, `${platform}.jsbundle`);
  const packages = nativePackages(bundle(platform, path));
  compileBytecode(platform, path);
  checkAutolinking(platform, packages);
  checkCodegen(platform, packages);
}
