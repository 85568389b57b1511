import { ownTitleSchema, type OwnTitle } from '@twinpicks/core';
import type { Catalog } from '../../catalog/catalog';
import type { Draft } from '../draft';
import type { Match, Matcher } from '../matching';
import type { OwnTitles } from './own-titles';
import type { Finding } from './stored-row';

export interface RowMatch {
  titleId: string | null;
  finding: Finding;
}

export type MatchedDraft = RowMatch & { draft: Draft };

type Described = Omit<Draft, 'facts'>;

const NAMESAKE_REASON = 'Your export has another film that could be this title.';

const matchedTo = (titleId: string): RowMatch => ({
  titleId,
  finding: { status: 'matched', reason: null, candidateIds: [] },
});

const describe = ({ query }: Described): OwnTitle => ({
  mediaType: query.mediaType,
  name: query.names[0] ?? '',
  year: query.year,
  creator: query.creators?.[0],
});

/** Adds to the catalogue's matcher what only the import and its user know. */
export class RowMatcher {
  constructor(
    readonly matcher: Matcher,
    private readonly catalog: Catalog,
    readonly ownTitles: OwnTitles,
  ) {}

  /** `known` is the catalogue's match, where the paste reader has made it already. */
  match(draft: Described, known?: Match): RowMatch {
    if (draft.verdict) return { titleId: null, finding: { ...draft.verdict, candidateIds: [] } };
    const exportedId = this.exportedTitle(draft);
    if (exportedId) return matchedTo(exportedId);

    const { status, title, candidates, reason } = known ?? this.matcher.match(draft.query);
    const candidateIds = candidates.map(({ id }) => id);
    if (draft.hasNamesake && status !== 'unmatched') {
      return {
        titleId: null,
        finding: { status: 'ambiguous', reason: NAMESAKE_REASON, candidateIds },
      };
    }
    const titleId =
      title?.id ?? (draft.hasNamesake ? undefined : this.ownTitles.find(describe(draft)));
    return titleId
      ? { titleId, finding: { status: 'matched', reason: null, candidateIds } }
      : { titleId: null, finding: { status, reason, candidateIds } };
  }

  /** Of two films that were matched to one title, the one whose year fits less is asked about. */
  settleRivals(first: MatchedDraft, second: MatchedDraft): void {
    const year = this.catalog.get(first.titleId!)?.year ?? 0;
    const distance = ({ draft }: MatchedDraft): number => Math.abs((draft.query.year ?? 0) - year);
    const loser = distance(first) > distance(second) ? first : second;
    loser.draft.hasNamesake = true;
    Object.assign(loser, this.match(loser.draft));
  }

  private exportedTitle(draft: Described): string | undefined {
    if (!draft.exported) return undefined;
    if (!draft.exported.isOwn) return this.catalog.get(draft.exported.titleId)?.id;
    const { data: own } = ownTitleSchema.safeParse(describe(draft));
    return own && this.ownTitles.add(own);
  }
}
