import type { Page } from '@playwright/test';

export const DOT = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const question = (type: string, name: string, text: string, rest: string, file = '') =>
  `<question type="${type}"><name><text>${name}</text></name><questiontext format="html"><text><![CDATA[${text}]]></text>${file}</questiontext>${rest}</question>`;
const choice = (text: string, fraction: number) => `<answer fraction="${fraction}"><text>${text}</text></answer>`;
export const MOODLE_XML = `<?xml version="1.0" encoding="UTF-8"?><quiz>${[
  question(
    'multichoice',
    'Lens',
    '<p>Which lens is this?</p><img src="@@PLUGINFILE@@/a%20lens.png" alt="A lens">',
    choice('Convex', 100) + choice('Concave', 0),
    `<file name="a lens.png" path="/" encoding="base64">${DOT}</file>`,
  ),
  question('numerical', 'Power', String.raw`What is \(\frac{1}{f}\) for 0.4 m?`, choice('2.5', 100)),
  question('essay', 'Rainbow', 'Explain a rainbow.', '<defaultgrade>2</defaultgrade>'),
  question('ddwtos', 'Rays', 'Drag the words.', ''),
].join('\n')}</quiz>`;

export const card = (page: Page, number: number) =>
  page.getByRole('group', { name: `Question ${number}`, exact: true }).filter({ visible: true });
