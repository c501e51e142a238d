// Checks as much of the phone app as can be checked with neither Xcode nor the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { browserCodeFaults, bundle, compileBytecode } from './phone-checks/bundle';
import { importFaults } from './phone-checks/imports';
import { codegenFaults, linkingFaults, nativePackages } from './phone-checks/linking';
import { PLATFORMS, readProject } from './phone-checks/project';
import { projectFaults } from './phone-checks/project-checks';
import { ROOT } from './steps.js';

const OUTPUT = join(ROOT, '.cache/phone');

function report(subject: string, faults: string[]): void {
  console.log(`${subject}: ${faults.length === 0 ? 'ok' : 'FAILED'}`);
  for (const fault of faults) console.error(`  ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });
const project = await readProject();
report(`projects, with ${project.libraries.length} native libraries`, projectFaults(project));
for (const platform of PLATFORMS) {
  const path = join(OUTPUT, `${platform}.jsbundle`);
  const sources = bundle(platform, path);
  compileBytecode(platform, path);
  const packages = nativePackages(sources);
  report(`${platform}: no browser code`, browserCodeFaults(sources));
  report(`${platform}: imports from React and React Native`, importFaults(sources));
  report(`${platform}: autolinking`, linkingFaults(platform, packages, project.libraries));
  report(
    `${platform}: codegen`,
    codegenFaults(platform, packages, join(OUTPUT, `codegen-${platform}`)),
  );
}
