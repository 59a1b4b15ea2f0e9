import { modulePath, resolveImport } from './source-paths.mjs';

/**
 * What each folder may import besides itself and `src/models`.
 * @type {Record<string, string[]>}
 */
const MAY_IMPORT = {
  'src/models': [],
  'src/config': [],
  'src/providers': ['config'],
  'src/storage': ['config', 'providers'],
  'src/data': ['config', 'providers', 'storage'],
  'src/services': ['config', 'providers', 'storage', 'data'],
  'src/pages': ['config', 'providers', 'data', 'services'],
  'server/config': [],
  'server/providers': ['config'],
  'server/storage': ['config'],
  'server/data': ['config', 'storage'],
  'server/services': ['config', 'providers', 'storage', 'data'],
  'server/routes': ['config', 'providers', 'storage', 'data', 'services'],
};

const MIGRATIONS = 'server/storage/migrations/';
const MIGRATION_TOOLS = /^server\/storage\/(database|schema)$/;

/** @type {[packages: RegExp, folders: string[]][]} */
const PACKAGE_HOMES = [
  [/^(@capacitor|@capacitor-firebase|@capawesome|@aparajita|@stripe|firebase)(\/|$)/, ['src/providers']],
  [/^(stripe|google-auth-library|nodemailer|smtp-server|openid-client)(\/|$)/, ['server/providers']],
  [/^(pdfkit|fontkit|papaparse|read-excel-file)(\/|$)/, ['server/providers']],
  [/^@aws-sdk\//, ['server/providers', 'server/storage']],
  [/^(kysely|pg|better-sqlite3)(\/|$)/, ['server/data', 'server/storage']],
  [/^@ionic\/storage/, ['src/storage']],
];

/**
 * @param {string} path
 * @returns {{ side: string, name: string, folder: string, feature: string | undefined, isEntry: boolean }}
 */
function placeOf(path) {
  const [side = '', name = '', ...rest] = path.split('/');
  const feature = name === 'pages' && rest.length > 1 ? rest[0] : undefined;
  return { side, name, folder: `${side}/${name}`, feature, isEntry: rest.length === 0 };
}

/**
 * @param {string} importer
 * @param {string} name
 * @returns {string | undefined}
 */
function packageProblem(importer, name) {
  const { folder } = placeOf(importer);
  if (folder === 'src/models' && !/^(zod\/mini|moment)$/.test(name)) return 'Models import only zod/mini and moment.';
  const homes = PACKAGE_HOMES.find(([packages]) => packages.test(name))?.[1];
  return homes && !homes.includes(folder) ? `${name} belongs in ${homes.join(' or ')}.` : undefined;
}

/**
 * @param {string} importer
 * @param {string} specifier
 * @param {boolean} typesOnly
 * @returns {string | undefined} Why the import is not allowed.
 */
export function importProblem(importer, specifier, typesOnly) {
  const target = resolveImport(importer, specifier);
  if (target === undefined) return packageProblem(importer, specifier);
  if (target === 'package.json') return undefined;
  if (/\.(test|testing)$/.test(target)) return 'Only tests import test code.';

  if (importer.startsWith(MIGRATIONS) && !target.startsWith(MIGRATIONS) && !MIGRATION_TOOLS.test(target)) {
    return 'A migration must do the same for ever, so it imports no rule or query. Write the value out.';
  }

  const from = placeOf(importer);
  const to = placeOf(target);
  const inApp = from.side === 'src' && from.folder !== 'src/models';
  if (inApp && /^src\/models\/exams\/timetabler\//.test(target)) return 'The timetabler runs on the server only.';
  if (to.folder === 'src/models') return undefined;
  if (from.side !== to.side) return 'The app and the server share only src/models.';
  if (from.isEntry) return undefined;
  if (typesOnly && /^server\/storage\/database(\/|$)/.test(target)) return undefined;
  if (from.folder !== to.folder) {
    return MAY_IMPORT[from.folder]?.includes(to.name) ? undefined : `${from.folder} may not import ${to.folder}.`;
  }

  const wiresFeatures = from.feature === undefined || from.feature === 'shell';
  if (wiresFeatures || to.feature === 'shared' || to.feature === from.feature) return undefined;
  return `pages/${from.feature} may not import another feature's pages. Move what both need to pages/shared.`;
}

/** @type {import('eslint').Rule.RuleModule} */
export const boundaries = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const importer = modulePath(context);
    /** @param {import('eslint').Rule.Node & { source?: import('estree').Expression | null, importKind?: string }} node */
    const check = (node) => {
      if (node.source?.type !== 'Literal') return;
      const message = importProblem(importer, String(node.source.value), node.importKind === 'type');
      if (message) context.report({ node, message });
    };
    return {
      Program(node) {
        const { folder, isEntry } = placeOf(importer);
        if (!isEntry && !(folder in MAY_IMPORT)) context.report({ node, message: `${folder} is not in the layout.` });
      },
      ImportDeclaration: check,
      ImportExpression: check,
    };
  },
};
