import { posix, relative, sep } from 'node:path';

/**
 * @param {import('eslint').Rule.RuleContext} context
 * @returns {string} The linted file from the project's root, without its extension.
 */
export function modulePath(context) {
  return relative(context.cwd, context.filename).replaceAll(sep, '/').replace(/\.ts$/, '');
}

/**
 * @param {string} importer
 * @param {string} specifier
 * @returns {string | undefined} The imported module from the project's root; nothing for a package.
 */
export function resolveImport(importer, specifier) {
  if (specifier.startsWith('#models/')) return specifier.replace('#', 'src/');
  return specifier.startsWith('.') ? posix.join(posix.dirname(importer), specifier) : undefined;
}
