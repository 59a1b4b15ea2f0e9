import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { modulePath, resolveImport } from './source-paths.mjs';

// Types are erased and import() runs later, so neither can find a module half loaded.
const EAGER_IMPORT = /^import\s+(?!type\s)(?:[^;']+\sfrom\s+)?'([^']+)'/gm;

/** @type {Map<string, { modified: number, imports: string[] }>} */
const parsed = new Map();

/**
 * @param {string} root
 * @param {string} path
 * @returns {string[]}
 */
function importsOf(root, path) {
  const file = join(root, `${path}.ts`);
  const modified = statSync(file, { throwIfNoEntry: false })?.mtimeMs;
  if (modified === undefined) return [];
  const known = parsed.get(file);
  if (known?.modified === modified) return known.imports;

  const matches = [...readFileSync(file, 'utf8').matchAll(EAGER_IMPORT)];
  const imports = matches.flatMap(([, specifier = '']) => resolveImport(path, specifier) ?? []);
  parsed.set(file, { modified, imports });
  return imports;
}

/** @type {import('eslint').Rule.RuleModule} */
export const noCycles = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const start = modulePath(context);
    /** @type {Set<string>} */
    const visited = new Set();

    /**
     * @param {string} path
     * @returns {string[] | undefined}
     */
    function wayBack(path) {
      if (path === start) return [path];
      if (visited.has(path)) return undefined;
      visited.add(path);
      for (const next of importsOf(context.cwd, path)) {
        const rest = wayBack(next);
        if (rest) return [path, ...rest];
      }
      return undefined;
    }

    return {
      'ImportDeclaration[importKind!="type"]'(/** @type {import('estree').ImportDeclaration} */ node) {
        const target = resolveImport(start, String(node.source.value));
        const cycle = target && wayBack(target);
        if (cycle) context.report({ node, message: `Import cycle: ${[start, ...cycle].join(' → ')}.` });
      },
    };
  },
};
