import { Linter } from 'eslint';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { importProblem } from './boundaries.mjs';
import { noCycles } from './no-cycles.mjs';

test.each([
  ['src/pages/fees/list', '../shared/list/list', true],
  ['src/pages/fees/list', '../exams/list', false],
  ['src/pages/shared/list', '../fees/list', false],
  ['src/pages/shell/routes', '../fees/list', true],
  ['src/pages/fees/list', '../../storage/cache', false],
  ['src/pages/exams/plan', '#models/exams/timetabler/solve', false],
  ['src/pages/fees/list', '@capacitor/share', false],
  ['src/providers/share', '@capacitor/share', true],
  ['src/models/leave', '../config/tabs', false],
  ['src/models/leave', 'node:fs', false],
  ['src/main', '../server/config/settings', false],
  ['server/main', './routes/app', true],
  ['server/services/leave', '#models/hr/leave', true],
  ['server/services/leave', '../data/leave', true],
  ['server/services/leave', 'kysely', false],
  ['server/services/leave', './campus.testing', false],
  ['server/data/leave', '../services/leave', false],
  ['server/storage/files', '../providers/mail', false],
])('%s importing %s is allowed: %s', (importer, specifier, allowed) => {
  expect(importProblem(importer, specifier, false) === undefined).toBe(allowed);
});

test('a cycle is named in full, and one through types alone is none', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'cycles-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  writeFileSync(join(cwd, 'b.ts'), "import {\n  c,\n} from './c';");
  writeFileSync(join(cwd, 'c.ts'), "import { a } from './a';");
  writeFileSync(join(cwd, 'd.ts'), "import type { A } from './a';");
  const config = { files: ['*.ts'], plugins: { local: { rules: { noCycles } } }, rules: { 'local/noCycles': 2 } };

  const found = new Linter({ cwd }).verify("import './d'; import './b';", config, join(cwd, 'a.ts'));

  expect(found.map(({ message }) => message)).toEqual(['Import cycle: a → b → c → a.']);
});
