import DOMPurify from 'dompurify';
import { pictureIdAt } from '#models/files/formatted-text';

const TEXT_TAGS = `a abbr b blockquote br caption code dd del div dl dt em figcaption figure h1 h2 h3 h4 h5 h6 hr i img ins kbd
  li mark ol p pre q s samp small span strong sub sup table tbody td tfoot th thead tr u ul var`;
const MATHS_TAGS = `math menclose merror mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot mrow ms mspace
  msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder munderover none`;
const ATTRIBUTES = `alt colspan dir href lang rowspan scope src start title accent accentunder columnalign columnspan display
  displaystyle fence form largeop linethickness lspace mathvariant maxsize minsize movablelimits notation rspace
  scriptlevel separator stretchy symmetric`;
/** Only for what the typesetter made. From an author, they could dress text up as part of the app. */
const LAYOUT_ATTRIBUTES = 'class style width height depth voffset mathcolor mathbackground';

const LINK = /^(https?:\/\/|mailto:)/i;
const EMBEDDED_PICTURE = /^data:image\/(png|jpeg|gif|webp|svg\+xml)[;,]/i;

const words = (list: string): string[] => list.split(/\s+/);

function settleLink(link: Element): void {
  if (!LINK.test(link.getAttribute('href') ?? '')) return link.replaceWith(...link.childNodes);
  link.setAttribute('target', '_blank');
  link.setAttribute('rel', 'noopener noreferrer');
}

/** A remote picture would tell its host who is reading, so it becomes a link. */
function settlePicture(picture: Element): void {
  const address = picture.getAttribute('src') ?? '';
  const description = picture.getAttribute('alt') ?? '';
  picture.setAttribute('alt', description);
  if (EMBEDDED_PICTURE.test(address)) return;
  picture.removeAttribute('src');
  const fileId = pictureIdAt(address);
  if (fileId) return picture.setAttribute('data-file', fileId);
  const link = picture.ownerDocument.createElement('a');
  link.setAttribute('href', address);
  link.textContent = description ? `Picture: ${description}` : 'Picture';
  picture.replaceWith(link);
}

/** The one allow-list. The nodes belong to a document that loads nothing, until they are put on the page. */
export function allowed(html: string, source: 'author' | 'typesetter'): DocumentFragment {
  const nodes = DOMPurify.sanitize(html, {
    ALLOWED_TAGS: words(`${TEXT_TAGS} ${MATHS_TAGS}`),
    ALLOWED_ATTR: words(source === 'author' ? ATTRIBUTES : `${ATTRIBUTES} ${LAYOUT_ATTRIBUTES}`),
    ADD_FORBID_CONTENTS: ['annotation'],
    ALLOW_ARIA_ATTR: false,
    ALLOW_DATA_ATTR: false,
    RETURN_DOM_FRAGMENT: true,
  });
  if (!nodes) return new DocumentFragment();
  // MathML lets any element be a link.
  for (const element of nodes.querySelectorAll('[href]:not(a)')) element.removeAttribute('href');
  for (const element of nodes.querySelectorAll('[src]:not(img)')) element.removeAttribute('src');
  nodes.querySelectorAll('img').forEach(settlePicture);
  nodes.querySelectorAll('a').forEach(settleLink);
  return nodes;
}
