import { LIMITS } from '#models/base/limits';
import { tooLarge } from '#models/base/refusal';
import { shareOfFullSize } from '../../config/sheet-limits';

const MB = 2 ** 20;
/** More than a file of the largest size has, unless its elements are all but empty. */
const MOST_TAGS = 2_000_000;
const TAG_START = 0x3c;

/** For XML and the like, whose parsers build the whole tree: each tag then takes a few hundred bytes of memory. */
export function checkFitsInMemory(markup: Uint8Array, share = shareOfFullSize()): void {
  const [mostMegabytes, mostTags] = [Math.ceil((LIMITS.fileBytes / MB) * share), MOST_TAGS * share];
  if (markup.length > mostMegabytes * MB)
    throw tooLarge(`This server takes such a file of at most ${mostMegabytes} MB. Split it.`);
  let tags = 0;
  for (let index = 0; index < markup.length; index++) if (markup[index] === TAG_START) tags++;
  if (tags > mostTags)
    throw tooLarge(`This server takes at most ${mostTags.toLocaleString('en')} tags in a file. Split it.`);
}
