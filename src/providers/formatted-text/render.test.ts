import { expect, test } from 'vitest';
import { renderText } from './render';

async function shown(text: string, format: 'markdown' | 'html' = 'markdown') {
  const holder = document.createElement('div');
  holder.append(await renderText(text, format));
  return holder;
}

const HOSTILE = [
  '<script>alert(1)</script>',
  '<img src=x onerror=alert(1)>',
  '<img src="https://pictures.example/a.png" srcset="https://pictures.example/b.png 2x">',
  '<img src="/api/files/1/../../users">',
  '<img src="data:text/html,<script>alert(1)</script>">',
  '<a href="javascript:alert(1)">a</a> <a href=" jav&#x09;ascript:alert(1)">b</a> <a href="/sign-out">c</a>',
  '<a href="//other.example" target="_top" ping="https://other.example">a</a>',
  '<form action="https://other.example"><input type="password" name="password"><button>Sign in</button></form>',
  '<style>* { display: none }</style><link rel="stylesheet" href="https://other.example/a.css">',
  '<div style="position: fixed; background: url(https://other.example)" class="button" id="main" data-file="7">a</div>',
  '<iframe srcdoc="<script>alert(1)</script>"></iframe><object data="a"></object><embed src="a"><video src="a" poster="b">',
  '<svg onload=alert(1)><use href="https://other.example/a.svg#a"/></svg>',
  '<math href="javascript:alert(1)"><mi href="https://other.example">x</mi></math>',
  '<math><mtext><table><mglyph><style><!--</style><img title="--&gt;&lt;img src=1 onerror=alert(1)&gt;">',
  '<base href="https://other.example"><meta http-equiv="refresh" content="0;url=https://other.example">',
  '<table background="https://other.example/a.png"><tr><td>a</td></tr></table><ion-icon src="https://other.example/a.svg">',
  '[a](javascript:alert(1)) [b](data:text/html,a) ![c](https://pictures.example/a.png) ![d](javascript:alert(1))',
  String.raw`\(\href{javascript:alert(1)}{x}\) \(\includegraphics{https://pictures.example/a.png}\) \(\style{position:fixed}{x}\)`,
  String.raw`\(\text{<img src=x onerror=alert(1)>}\) \(\def\a{\a\a}\a\) \[x \tag{1}\label{main}\] \(\ref{main}\)`,
];

test.each(HOSTILE)('nothing runs, loads or imitates the app: %s', async (text) => {
  for (const format of ['markdown', 'html'] as const) {
    const holder = await shown(text, format);
    expect(
      holder.querySelector(
        'script, style, link, form, input, button, iframe, object, embed, video, svg, base, meta, ion-icon, img',
      ),
    ).toBeNull();
    for (const element of holder.querySelectorAll('*')) {
      for (const { name, value } of element.attributes) {
        expect(name).not.toMatch(/^(on|data-|src|id$|name$|ping$|background$)/);
        if (name === 'href') expect(`${element.localName} ${value}`).toMatch(/^a https:\/\//);
        if (name === 'style') expect(value).not.toMatch(/url|fixed/);
        if (name === 'class') expect(value).not.toContain('button');
      }
    }
  }
});

test('Markdown is formatted, and tags that someone types stay text', async () => {
  const holder = await shown(
    '## Sorting\n**Use** a List<String> <b>now</b>\nfor $5 or $6\n\n- [notes](https://college.example/a)',
  );
  expect(holder.querySelector('h2').textContent).toBe('Sorting');
  expect(holder.querySelector('p').innerHTML).toBe(
    '<strong>Use</strong> a List&lt;String&gt; &lt;b&gt;now&lt;/b&gt;<br>for $5 or $6',
  );
  expect(holder.querySelector('li a').outerHTML).toBe(
    '<a href="https://college.example/a" target="_blank" rel="noopener noreferrer">notes</a>',
  );
});

test('maths is typeset in both formats, but not in code, and a mistake stays readable', async () => {
  const holder = await shown(
    String.raw`\(a_1 * b_1 < c_1 * d\) and ${'`'}\(x\)${'`'} and \(\frac{1}\)` + '\n\n$$\n\\frac{1}{2}\n$$',
  );
  expect([...holder.querySelectorAll('math')].map(({ textContent }) => textContent)).toEqual(['a1∗b1<c1∗d', '12']);
  expect(holder.querySelectorAll('math[display="block"] mfrac')).toHaveLength(1);
  expect(holder.querySelector('code').textContent).toBe(String.raw`\(x\)`);
  expect(holder.textContent).toContain(String.raw`\(\frac{1}\)`);
  expect(
    (await shown('<p>Is $$x^2 &lt; 1$$ true?</p>', 'html')).querySelector('math:not([display]) msup'),
  ).not.toBeNull();
});

test('embedded and uploaded pictures are kept, and a remote one becomes a link', async () => {
  const holder = await shown(
    '![a](data:image/png;base64,AAAA) ![b](/api/files/12) ![A lens](https://pictures.example/a.png)',
  );
  expect([...holder.querySelectorAll('img')].map(({ outerHTML }) => outerHTML)).toEqual([
    '<img src="data:image/png;base64,AAAA" alt="a">',
    '<img alt="b" data-file="12">',
  ]);
  expect(holder.querySelector('a').textContent).toBe('Picture: A lens');
});
