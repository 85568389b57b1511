import type { ReactElement } from 'react';
import { FactRow, Panel } from '@/components';
import { useMark } from '@/hooks/useLibrary';
import { tw } from '@/styles';
import { countOf, formatDate, formatRating, MEDIA_WORDS, stateLabel } from '@/utils/wording';
import { RankLine } from './RankLine';
import type { KnownTitle } from './useTitle';

const outOfTen = (rating: number | null | undefined): string | null =>
  rating == null ? null : `${formatRating(rating)} / 10`;

function lengthOf({ runtimeMinutes: minutes, pages, mediaType }: KnownTitle): string | null {
  if (pages) return countOf(pages, 'page');
  if (!minutes) return null;
  const parts = [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    minutes % 60 && `${minutes % 60} min`,
  ];
  return [...parts, mediaType === 'tv' && 'an episode'].filter(Boolean).join(' ');
}

export function OwnFacts({ title }: { title: KnownTitle }): ReactElement {
  const mark = useMark(title.id);
  const watchedOn = mark?.state === 'watched' ? mark.watchedOn : null;
  return (
    <Panel isFlush role="group" aria-label="In your library" style={tw`py-xs`}>
      <FactRow
        label="Your mark"
        value={mark?.state ? stateLabel(mark.state, title.mediaType) : 'Not marked'}
      />
      <FactRow label="Date" value={watchedOn && formatDate(watchedOn)} />
      <FactRow label="Your rating" value={outOfTen(mark?.rating)} />
      <FactRow label="Visible to" value={mark?.isPrivate ? 'Only you' : null} />
      <RankLine title={title} />
    </Panel>
  );
}

export function CatalogFacts({ title }: { title: KnownTitle }): ReactElement | null {
  const { creator } = MEDIA_WORDS[title.mediaType];
  const facts = [
    {
      label: title.creators.length > 1 ? `${creator}s` : creator,
      value: title.creators.join(', '),
    },
    { label: 'Length', value: lengthOf(title) },
    { label: 'Average rating', value: outOfTen(title.averageRating) },
  ].filter(fact => fact.value);
  if (!facts.length) return null;
  return (
    <Panel isFlush style={tw`py-xs`}>
      {facts.map(fact => (
        <FactRow key={fact.label} {...fact} />
      ))}
    </Panel>
  );
}
