import { fold } from '../base/search';

const KEYBOARD_RUNS = ['01234567890123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'];

/**
 * Whether a password is a common one, or one padded to length in the usual ways: digits and signs around it,
 * repetition, or a run along the keyboard. `personal` holds what an acquaintance would try, such as the name.
 */
export function isGuessable(password: string, common: ReadonlySet<string>, personal: readonly string[]): boolean {
  const squeeze = (text: string): string => fold(text).replaceAll(' ', '');
  const whole = squeeze(password);
  const core = whole.replace(/^\P{L}+|\P{L}+$/gu, '');
  const repeated = /^(.+?)\1+$/.exec(whole)?.[1];
  const known = personal.map(squeeze);
  return (
    new Set(whole).size < 4 ||
    (repeated !== undefined && repeated.length < 8) ||
    KEYBOARD_RUNS.some((run) => run.includes(whole)) ||
    [whole, core, repeated].some((form) => form !== undefined && (common.has(form) || known.includes(form)))
  );
}
