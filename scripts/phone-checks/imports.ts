// A bundler takes an import of a name that no longer exists. It fails only on the phone, when it is used.
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import babel, { type NodePath, type types } from '@babel/core';
import { ROOT } from '~/scripts/steps.js';
import { packageOf, type Source } from './bundle';
import { OPTIONAL_IMPORTS } from './needs';
import { MODULES, read } from './project';

const RELEASE_ENTRIES = {
  react: 'react/cjs/react.production.js',
  'react-native': 'react-native/index.js',
};
const MENTIONS_THEM = /["']react(-native)?["']/;

/** As Metro leaves it: with no types, and with `require` for every import. */
function compile({ path, code }: Source): babel.BabelFileResult {
  const result = babel.transformSync(code, { filename: path, cwd: ROOT, babelrc: false });
  if (!result) throw new Error(`Babel skipped ${path}`);
  return result;
}

function exportsOf(entry: string): string[] {
  const path = join(MODULES, entry);
  const module = { exports: {} };
  // Only the names are wanted, so nothing that the entry requires is loaded.
  const sandbox = { module, exports: module.exports, require: () => ({}), __DEV__: false };
  runInNewContext(compile({ path, code: read(path) }).code ?? '', sandbox);
  return Object.getOwnPropertyNames(module.exports);
}

function nameOf(key: types.Node, computed: boolean): string[] {
  if (key.type === 'StringLiteral') return [key.value];
  return key.type === 'Identifier' && !computed ? [key.name] : [];
}

/** As Babel, TypeScript and esbuild name theirs: `_interopRequireDefault`, `tslib.__importStar`, `__toESM`. */
function isInteropHelper(callee: types.Node): boolean {
  if (callee.type === 'MemberExpression') return isInteropHelper(callee.property);
  return callee.type === 'Identifier' && /interop|import(Star|Default)|toESM/i.test(callee.name);
}

/** The names that are read from a module, followed through variables and interop helpers. */
function namesReadFrom(module: NodePath): string[] {
  const { parent, parentPath, key } = module;
  if (!parentPath) return [];
  if (parent.type === 'MemberExpression' && key === 'object') {
    const names = nameOf(parent.property, parent.computed);
    return names[0] === 'default' ? namesReadFrom(parentPath) : names;
  }
  if (parent.type === 'CallExpression' && isInteropHelper(parent.callee))
    return namesReadFrom(parentPath);
  if (parent.type !== 'VariableDeclarator') return [];
  if (parent.id.type === 'ObjectPattern')
    return parent.id.properties.flatMap((one) =>
      one.type === 'ObjectProperty' ? nameOf(one.key, one.computed) : [],
    );
  const variable =
    parent.id.type === 'Identifier' ? module.scope.getBinding(parent.id.name) : undefined;
  return variable?.referencePaths.flatMap(namesReadFrom) ?? [];
}

function importsOf(source: Source): { from: string; name: string }[] {
  const imports: { from: string; name: string }[] = [];
  const tree = babel.parseSync(compile(source).code ?? '', { configFile: false, babelrc: false });
  if (!tree) throw new Error(`Babel skipped ${source.path}`);
  babel.traverse(tree, {
    CallExpression(call) {
      const [from] = call.node.arguments;
      if (
        call.get('callee').isIdentifier({ name: 'require' }) &&
        from?.type === 'StringLiteral' &&
        from.value in RELEASE_ENTRIES
      )
        imports.push(...namesReadFrom(call).map((name) => ({ from: from.value, name })));
    },
  });
  return imports;
}

/** What bundled packages take from React and React Native that our versions do not have. */
export function importFaults(sources: Source[]): string[] {
  const known = new Map(
    Object.entries(RELEASE_ENTRIES).map(([name, entry]) => [name, exportsOf(entry)]),
  );
  const faults = sources.flatMap((source) => {
    const user = packageOf(source);
    if (!user || user in RELEASE_ENTRIES || !MENTIONS_THEM.test(source.code)) return [];
    return importsOf(source)
      .filter(
        ({ from, name }) =>
          !known.get(from)?.includes(name) && !OPTIONAL_IMPORTS[user]?.includes(name),
      )
      .map(({ from, name }) => `${user} uses ${name}, which our ${from} lacks (${source.path})`);
  });
  return [...new Set(faults)];
}
