import type { Title } from '../../catalog';
import { lengthOf } from '../mood';
import type { TitleAffinities } from '../taste/affinities';
import type { TasteEntry } from '../taste/liking';
import { strongestLink, type Link } from './links';
import { sentenceFor } from './sentences';
import { worthCiting } from './worth-citing';

/** Writes the reasons of one answer, so that they draw on different marks and differ in form. */
export class ReasonWriter {
  private readonly used: Link[] = [];
  private readonly citable = new Map<readonly TasteEntry[], readonly TasteEntry[]>();

  constructor(
    private readonly affinities: TitleAffinities,
    private readonly picks: readonly Title[],
  ) {}

  /** For the reader, from their own marks. */
  forReader(title: Title, entries: readonly TasteEntry[]): string {
    const link = this.linkTo(title, entries);
    return link ? this.write(title, link) : `${title.name} is one that you have not marked yet.`;
  }

  linkTo(title: Title, entries: readonly TasteEntry[]): Link | undefined {
    if (!this.citable.has(entries)) this.citable.set(entries, worthCiting(entries, this.picks));
    return strongestLink(title, this.citable.get(entries)!, this.affinities, this.used);
  }

  /** `name` is whose mark the link rests on, where that is not the reader. */
  write(title: Title, link: Link, name?: string): string {
    const repeat = this.used.filter(used => used.kind === link.kind).length;
    this.used.push(link);
    return sentenceFor(title, link, repeat, name);
  }
}

export function lengthSentence(title: Title): string | undefined {
  const length = lengthOf(title);
  if (!length) return undefined;
  if (title.mediaType === 'book') return `It has about ${length} pages.`;
  return `${title.mediaType === 'tv' ? 'An episode' : 'It'} runs ${length} minutes.`;
}
