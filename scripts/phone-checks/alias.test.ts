import { join } from 'node:path';
import babel from '@babel/core';
import { expect, test } from 'vitest';
import { ROOT } from '~/scripts/steps.js';

test("the root alias leaves no checkout's own path in what Metro caches", () => {
  const filename = join(ROOT, 'src/screens/Some.tsx');
  const { code } = babel.transformSync("import '~/protocol/limits';", { filename, cwd: ROOT })!;
  expect(code).toContain('require("../../protocol/limits")');
});
