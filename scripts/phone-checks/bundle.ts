import { statSync } from 'node:fs';
import { join } from 'node:path';
import { run, runTool } from '~/scripts/steps.js';
import { MODULES, type Platform, read } from './project';

const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** A file that went into a bundle. */
export interface Source {
  path: string;
  code: string;
}

interface SourceMap {
  sections: { map: { sources: string[]; sourcesContent: string[] } }[];
}

const kilobytes = (path: string): string => `${Math.round(statSync(path).size / 1024)} KB`;

/** Undefined for the app's own files. */
export const packageOf = ({ path }: Source): string | undefined =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];

export function bundle(platform: Platform, path: string): Source[] {
  runTool('react-native/cli.js', [
    ...['bundle', '--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', path, '--sourcemap-output', `${path}.map`, '--max-workers', '2'],
  ]);
  console.log(`${platform}: release bundle, ${kilobytes(path)}`);
  return (JSON.parse(read(`${path}.map`)) as SourceMap).sections.flatMap(({ map }) =>
    map.sources.map((source, index) => ({
      path: source.replaceAll('\\', '/'),
      code: map.sourcesContent[index] ?? '',
    })),
  );
}

export const browserCodeFaults = (sources: Source[]): string[] =>
  sources
    .filter(({ path }) => /\.web\.tsx?$|react-native-web\/|react-dom/.test(path))
    .map(({ path }) => `Browser code got into the phone's bundle: ${path}`);

export function compileBytecode(platform: Platform, path: string): void {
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
