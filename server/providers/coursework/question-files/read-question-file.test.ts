import { expect, test } from 'vitest';
import { score } from '#models/coursework/quizzes/scoring';
import { readQuestionFile } from './read-question-file';

const read = (text: string | Buffer) => readQuestionFile(Buffer.from(text), 'Week 1 (2).txt');
const questionsIn = async (text: string) => (await read(text)).questions.map(({ question }) => question);
const percents = ({ answers }) => answers.map(({ text, percent }) => [text, percent]);

const GIFT = String.raw`// A comment
$CATEGORY: $course$/top/Optics/In//out

::One::Note: is x<y <b>here</b>? {=Yes#Good ~%-50%No ####Always.}

Several {
  ~%50%a
// between answers
  ~%50%b \= c
  ~%-100%d
}

Glass is a {=solid =%50%liquid} at rest.

Round? {TRUE#Look again#Well done}

Match {=a -> 1 =b -> 2 =c -> 1 = -> 3}

Pi? {#=3.141..3.142 =%50%3:0.5 ~#No}

[markdown]Discuss **this**. {}`;

const XML = `<?xml version="1.0" encoding="UTF-8"?>
<quiz>
<question type="category"><category><text>$course$/top/Lenses</text></category></question>
<question type="multichoice"><name><text>Lens</text></name>
  <questiontext format="html"><text><![CDATA[<p>\\(\\)Is \\(f>0\\)?</p><img src="@@PLUGINFILE@@/a%20lens.png?time=1">]]></text>
    <file name="a lens.png" path="/" encoding="base64">AAAA
BBBB</file></questiontext>
  <defaultgrade>2.0000000</defaultgrade><single>false</single><shuffleanswers>0</shuffleanswers>
  <answer fraction="100"><text>007&nbsp;</text></answer><answer fraction="-50" format="plain_text"><text>a &lt; b</text></answer>
</question>
<question type="numerical"><name><text>Length</text></name><questiontext><text>How long?</text></questiontext>
  <answer fraction="100"><text>1.5</text><tolerance>0.1</tolerance></answer>
  <units><unit><multiplier>100</multiplier><unit_name>cm</unit_name></unit></units><unitgradingtype>2</unitgradingtype><unitpenalty>0.1</unitpenalty>
</question>
<question type="truefalse"><questiontext><text>Flat?</text></questiontext><answer fraction="100"><text>false</text></answer><answer fraction="0"><text>true</text></answer></question>
<question type="matching"><questiontext><text>Match</text></questiontext>
  <subquestion><text>a</text><answer><text>1</text></answer></subquestion><subquestion><text></text><answer><text>2</text></answer></subquestion></question>
<question type="shortanswer"><questiontext><text>Symbol?</text></questiontext><usecase>1</usecase><answer fraction="100"><text>&lt;Na&gt;</text></answer></question>
<question type="essay"><questiontext><text>Why?</text></questiontext><graderinfo format="html"><text>Two reasons</text></graderinfo></question>
<question type="calculated"><name><text>Sums</text></name></question>
<question type="essay"><name><text>Listen</text></name><questiontext><text>&lt;audio src="@@PLUGINFILE@@/a.mp3"></text></questiontext></question>
</quiz>`;

const AIKEN =
  'Is {a} <b> a set?\nA. Yes\nB) No\nANSWER: B\n\nUnfinished?\nA. Yes\nB. No\n\nA. Einstein was born in?\nA. Ulm\nB. Bern\nANSWER: A\nWrong key?\nA. Yes\nB. No\nANSWER: C';

test('GIFT is typed by Moodle’s rules', async () => {
  const [one, several, gap, round, match, pi, essay] = await questionsIn(GIFT);
  expect(one).toMatchObject({
    kind: 'single',
    name: 'One',
    category: 'Optics / In/out',
    text: 'Note: is x&lt;y <b>here</b>?',
    feedback: 'Always.',
  });
  expect(one.answers).toMatchObject([{ percent: 100, feedback: 'Good' }, { percent: -50 }]);
  expect([several.kind, percents(several)]).toEqual([
    'multiple',
    [
      ['a', 50],
      ['b = c', 50],
      ['d', -100],
    ],
  ]);
  expect([gap.kind, gap.text, percents(gap)]).toEqual([
    'short',
    'Glass is a _____ at rest.',
    [
      ['solid', 100],
      ['liquid', 50],
    ],
  ]);
  expect(round.answers).toMatchObject([
    { percent: 100, feedback: 'Well done' },
    { percent: 0, feedback: 'Look again' },
  ]);
  expect([match.answers.map(({ text }) => text), match.stems.map(({ answer }) => answer)]).toEqual([
    ['1', '2', '3'],
    [0, 1, 0],
  ]);
  expect(['3.141', '3.142', '3.1421', '9'].map((text) => score(pi, { picks: [], text }).share)).toEqual([1, 1, 0.5, 0]);
  expect(essay).toMatchObject({ kind: 'essay', format: 'markdown', text: 'Discuss **this**.' });
});

test('GIFT that would show its answers to students is a problem, by its line', async () => {
  const { questions, problems } = await read(
    'One {=a ~b}\nTwo {=c ~d}\n\nA {1:SHORTANSWER:=gap}.\n\nOpen {=a\n\n~b}\n\nNone right {~a ~b}\n\nTrue? {T}\nFalse? {F}',
  );
  expect(questions).toEqual([]);
  expect(problems.map(({ row }) => row)).toEqual([1, 4, 6, 8, 10, 12]);
  expect(problems[1].message).toContain('cloze');
});

test('Moodle XML brings pictures, maths and settings, and names what it cannot', async () => {
  const [lens, length, flat, match, symbol, essay] = await questionsIn(XML);
  expect(lens).toMatchObject({
    kind: 'multiple',
    category: 'Lenses',
    marks: 2,
    keepOrder: true,
    text: '<p>Is \\(f>0\\)?</p><img src="picture:1">',
  });
  expect([lens.pictures[0].data, percents(lens)]).toEqual([
    'data:image/png;base64,AAAABBBB',
    [
      ['007&nbsp;', 100],
      ['a &lt; b', -50],
    ],
  ]);
  expect(['155 cm', '1.6', '1.7'].map((text) => score(length, { picks: [], text }).share)).toEqual([1, 0.9, 0]);
  expect(percents(flat)).toEqual([
    ['True', 0],
    ['False', 100],
  ]);
  expect([match.answers.length, match.stems.length]).toEqual([2, 1]);
  expect(symbol).toMatchObject({ caseSensitive: true, answers: [{ text: '<Na>' }] });
  expect(essay).toMatchObject({ name: 'Why?', guide: 'Two reasons' });
  expect((await read(XML)).problems).toEqual([
    { row: 20, message: expect.stringMatching(/“Sums”.*“calculated”/) },
    { row: 21, message: expect.stringContaining('a.mp3') },
  ]);
});

test('Aiken stays plain text, and one faulty question spoils no other', async () => {
  const { questions, problems } = await read(AIKEN);
  expect(questions.map(({ question }) => [question.category, question.text, percents(question)])).toEqual([
    [
      'Week 1',
      'Is {a} &lt;b> a set?',
      [
        ['Yes', 0],
        ['No', 100],
      ],
    ],
    [
      'Week 1',
      'A. Einstein was born in?',
      [
        ['Ulm', 100],
        ['Bern', 0],
      ],
    ],
  ]);
  expect(problems.map(({ row }) => row)).toEqual([6, 14]);
});

test.each([GIFT, XML, AIKEN])(
  'a file saved on Windows, with a mark and stray spaces, reads the same (%#)',
  async (text) => {
    expect(await read(`\ufeff${text.replaceAll('\n', ' \r\n')}\r\n`)).toEqual(await read(text));
  },
);

test('a file that cannot be used says why', async () => {
  const unusable = {
    'UTF-8': Buffer.from('Caf\xe9? {T}', 'latin1'),
    'line 2': '<quiz>\n<question></quiz>',
    'not Moodle XML': '<?xml version="1.0"?><html/>',
    'No questions': 'name,email',
    'no questions': '<quiz/>',
  };
  for (const [cause, file] of Object.entries(unusable))
    await expect(read(file)).rejects.toMatchObject({ status: 422, message: expect.stringContaining(cause) });
  await expect(read('Yes? {T}\n\n'.repeat(10_001))).rejects.toMatchObject({ status: 413 });
});
