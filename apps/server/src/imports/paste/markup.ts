import unescape from 'lodash/unescape.js';
import type { OutsideIds } from '../matching';
import { type LinkedTitle, readLink } from './links';
import type { Facts } from './notes';

/** A line without the marks that can never be part of a name. */
export interface PlainLine {
  text: string;
  ids?: OutsideIds;
  /** What its check box, ticks and links say. */
  facts: Facts;
  /** It has a bullet, a check box or a number, as the items of a list do. */
  isItem: boolean;
  hasLink: boolean;
}

const BULLETS = /^(?:[\s>•◦▪▫■●○‣⁃·∙→➤►▶\u2500-\u257f]|(?:[-–—+]+|\|-+|`-+)|\*(?=\s|[^*]*$))+/u;
/** "1. ", "2) ", "(3) ", "#4 ", "5 - ". Numbers that a name could start with are left for later. */
const NUMBERING =
  /^(?:\d{1,3}[.)](?=\s|$|\p{L}[^.]*(?: |$))|#\d{1,3}[.:)]?\s|\d{1,3} :|[a-z]\)\s)\s*/u;
const CHECK_BOX = /^(?:\[([ xX✓✔]?)\]|\(([ xX])\))(?!\()/;
const TICKED = /[☑☒✅✓✔🗹]/u;
const UNTICKED = /[☐⬜🔲◻□❌✗✘]/u;
const MARKDOWN_LINK = /!?\[([^[\]]*)\]\(((?=[^()\s]*[./])(?:[^()\s]|\([^()\s]*\))+)\)/g;
const ADDRESS = /\b(?:https?:\/\/|www\.|(?:imdb|letterboxd|goodreads)\.com\/)[^\s<>"]+/gi;
const TAG = /<\/?(?:a|b|i|u|s|p|em|strong|del|li|ul|ol|span|div|h[1-6])\b[^<>]*>/gi;
const IMDB_ID = /\btt\d{7,9}\b/;
const ISBN =
  /\b(?:isbn(?:-1[03])?:? ?(?:\d-?){9}[\dx](?!-?\d)|(?:isbn(?:-13)?:? ?)?97[89](?:-?\d){10})\b/i;
/** Stars are ratings, so they stay. */
const EMOJI =
  /(?![★☆⭐🌟✩✭])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\p{Cf}\u2610-\u2612✓🗹□\uFE0F]/gu;
const EXTENSION = /\.(?:mkv|mp4|avi|m4v|mov|wmv|webm|srt|epub|mobi|azw3?|pdf)$/i;

function withoutFileMarks(text: string): string {
  const isFile = EXTENSION.test(text);
  const name = isFile ? text.replace(EXTENSION, '').split(/[/\\]/).at(-1)! : text;
  return isFile || /^\S+[._]\S+$/.test(name) ? name.replace(/[._]/g, ' ') : name;
}

function withoutEmphasis(text: string): string {
  return text
    .replace(/(\*{1,3}|_{1,3}|`|~~)(?=[^\s*])(.{0,300}?[^\s*])\1(?![\p{L}\d])/gu, '$2')
    .replace(/\[\[|\]\]/g, '');
}

export function toPlainLine(source: string): PlainLine {
  const links: LinkedTitle[] = [];
  const unmarked = source.replace(/^\s+/, '');
  const unlisted = unmarked.replace(BULLETS, '').replace(NUMBERING, '').replace(BULLETS, '');
  const box = CHECK_BOX.exec(unlisted);
  const isTicked = box
    ? /\S/.test(box[1] ?? box[2]!)
    : TICKED.test(source) || /~~.+~~/.test(source);

  let text = unlisted
    .slice(box?.[0].length)
    .replace(MARKDOWN_LINK, (_, label: string, address: string) => `${label} <a ${address}>`);
  for (const [address] of text.matchAll(ADDRESS)) links.push(readLink(address));
  text = unescape(text.replace(TAG, '').replace(ADDRESS, ' ')).replace(/\(\s*\)|<\s*>/g, '');

  const imdb = IMDB_ID.exec(text)?.[0];
  const isbn = ISBN.exec(text)?.[0].replace(/^isbn(-1[03])?/i, '');
  if (imdb) links.push({ ids: { imdb } });
  if (isbn) links.push({ ids: { isbn }, mediaType: 'book' });
  text = withoutEmphasis(text.replace(IMDB_ID, '').replace(ISBN, '').replace(EMOJI, ' '))
    .replace(/\t+/g, ' | ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

  const hasName = /[\p{L}\p{N}]/u.test(text.replace(/[★☆½]|\d+(\.\d)?\/(5|10)\b/g, ''));
  const linkName = links.find(link => link.name)?.name;
  return {
    text: hasName || !linkName ? withoutFileMarks(text) : `${linkName} ${text}`.trim(),
    ids: links.find(link => link.ids)?.ids,
    facts: {
      state: isTicked ? 'watched' : box || UNTICKED.test(source) ? 'watchlist' : undefined,
      mediaType: links.find(link => link.mediaType)?.mediaType,
    },
    isItem: unlisted !== unmarked || box !== null || /^[☐☑☒]/.test(unmarked),
    hasLink: links.length > 0,
  };
}
