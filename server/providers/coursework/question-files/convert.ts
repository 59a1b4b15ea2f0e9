import { unescape as percentDecoded } from 'node:querystring';
import { isChoice, NAME_LENGTH, type Picture, type Question } from '#models/coursework/quizzes/question';
import type { SourceQuestion, SourceText } from './source';

const PICTURE_TYPES: Record<string, string | undefined> = {
  png: 'png',
  jpg: 'jpeg',
  jpeg: 'jpeg',
  gif: 'gif',
  webp: 'webp',
  svg: 'svg+xml',
};
const TAGS =
  'a|b|blockquote|br|code|div|em|font|h[1-6]|hr|i|img|li|ol|p|pre|small|span|strong|sub|sup|table|tbody|td|th|thead|tr|u|ul';
const TAG = new RegExp(`</?(?:${TAGS})(?:\\s+[\\w-]+=[^<>]*)?\\s*/?>`, 'i');
const STRAY_BRACKET = new RegExp(`(?!${TAG.source})<`, 'gi');
const ENTITIES: Record<string, string | undefined> = { lt: '<', gt: '>', amp: '&', quot: '"', nbsp: ' ' };

function asHtml({ text, format }: SourceText): string {
  if (format === 'html') return text;
  // In Moodle's mixture "x<y" is maths, and "<b>" is a tag.
  const safe =
    format === 'auto' ? text.replace(STRAY_BRACKET, '&lt;') : text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return safe.replace(/(?<!>)\n/g, '<br>');
}

/** One line of a text's words, to name a question by. */
export function nameFrom(html: string, most = NAME_LENGTH): string {
  const words = html.replace(/<[^<>]*>/g, ' ').replace(/&(\w+);/g, (entity, name: string) => ENTITIES[name] ?? entity);
  const characters = [
    ...words
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, most + 1)
      .replace(/\p{Cs}$/u, ''),
  ];
  return characters.join('').length > most ? `${characters.slice(0, -3).join('')}…` : characters.join('');
}

const NAME_FROM_TEXT = 80;

export interface Converted {
  /** Not checked yet. */
  question: Partial<Record<keyof Question, unknown>> & { name: string };
  /** What its texts refer to, and the file does not hold as a picture. */
  missing: string[];
  hasRemotePicture: boolean;
}

/** Gives all of a question's texts one format, and gathers their pictures. */
export function convert(source: SourceQuestion, category: string): Converted {
  const { answers = [], pairs = [] } = source;
  const texts = [
    source.text,
    source.feedback,
    ...answers.flatMap((each) => [each.text, each.feedback]),
    ...pairs.map(({ stem }) => stem),
  ];
  const isMarkdown =
    source.text.format === 'markdown' &&
    !texts.some((each) => each && each.format !== 'markdown' && TAG.test(each.text));
  const [pictures, missing] = [[], []] as [Picture[], string[]];
  const numbers = new Map<string, number>();
  let hasRemotePicture = false;

  function addressOf(data: string): string {
    if (!numbers.has(data)) numbers.set(data, pictures.push({ number: pictures.length + 1, data }));
    return `picture:${numbers.get(data)}`;
  }

  function formatted(given: SourceText | undefined): string {
    if (!given) return '';
    const text = (isMarkdown ? given.text : asHtml(given)).replaceAll('\\(\\)', '');
    hasRemotePicture ||= /<img[^<>]+src=["']?http|!\[[^[\]]*\]\(http/i.test(text);
    return text
      .replace(/(?<=["'(])data:image\/(png|jpeg|gif|webp|svg\+xml);base64,[\w+/=]+/g, addressOf)
      .replace(
        isMarkdown ? /@@PLUGINFILE@@([^"'\s)]*)/g : /@@PLUGINFILE@@([^"<>]*?)(?=["<>]|'[\s/>]|$)/g,
        (address, encoded: string) => {
          const path = percentDecoded(encoded.replace(/\?.*/, '')).replaceAll('&amp;', '&');
          const [base64, type] = [
            given.files?.get(path),
            PICTURE_TYPES[path.slice(path.lastIndexOf('.') + 1).toLowerCase()],
          ];
          if (base64 && type) return addressOf(`data:image/${type};base64,${base64.replace(/\s/g, '')}`);
          missing.push(path.slice(1, NAME_FROM_TEXT));
          return address;
        },
      );
  }

  const text = formatted(source.text);
  const matches = [...new Set(pairs.map(({ match }) => match).filter(Boolean))];
  const question = {
    ...source,
    ...{ category, text, pictures, format: isMarkdown ? 'markdown' : 'html' },
    name:
      nameFrom((source.name ?? '').replaceAll('<', '&lt;')) ||
      nameFrom(isMarkdown ? text.replaceAll('<', '&lt;') : text, NAME_FROM_TEXT) ||
      'Question',
    answers:
      source.kind === 'matching'
        ? matches.map((match) => ({ text: match }))
        : answers.map((answer) => ({
            ...answer,
            text: isChoice(source) ? formatted(answer.text) : answer.text.text,
            feedback: formatted(answer.feedback),
          })),
    stems: pairs
      .filter(({ stem }) => stem.text)
      .map(({ stem, match }) => ({ text: formatted(stem), answer: matches.indexOf(match) })),
    feedback: formatted(source.feedback),
    guide: formatted(source.guide),
  };
  return { question, missing, hasRemotePicture };
}
