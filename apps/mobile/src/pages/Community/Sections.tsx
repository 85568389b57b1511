import { COMMUNITY_SECTIONS, type CommunityFigures } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { AppText, Banner, ErrorState, RetryBanner } from '@/components';
import { RatingsRail } from '@/components/titles/RatingsRail';
import type { Loaded } from '@/hooks/api';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS, timeAgo } from '@/utils/wording';
import { SECTION_WORDING } from './sectionWording';

export function Sections({ figures }: { figures: Loaded<CommunityFigures> }): ReactElement {
  const mediaType = useMediaType();
  const { data, error, refetch } = figures;
  if (error && !data) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <>
      <RetryBanner error={error} onRetry={refetch} style={tw`mx-md`} />
      {data?.hasSamples && (
        <Banner message="Sample figures, made up for the demo." style={tw`mx-md`} />
      )}
      {COMMUNITY_SECTIONS.map(name => {
        const { waitingFor, ...wording } = SECTION_WORDING[name];
        return (
          <RatingsRail
            key={`${mediaType}:${name}`}
            {...wording}
            items={data?.sections[name]}
            emptyText={waitingFor(MEDIA_WORDS[mediaType].one)}
          />
        );
      })}
      <AppText variant="caption" tone="soft" style={tw`px-md`}>
        Your ratings count here every night, unless they’re private.
        {data?.computedAt && `\nUpdated ${timeAgo(data.computedAt)}.`}
      </AppText>
    </>
  );
}
