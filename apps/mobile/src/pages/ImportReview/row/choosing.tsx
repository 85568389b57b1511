import { catalogApi, MAX_SEARCH_LENGTH, type ImportRow, type Title } from '@twinpicks/core';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  MediaTypeChoice,
  RetryBanner,
  RowSkeletons,
  SearchField,
  TitleRow,
} from '@/components';
import { useApiQuery } from '@/hooks/api';
import { useDebounced } from '@/hooks/useDebounced';
import { tw } from '@/styles';
import { MEDIA_WORDS, yearAndCreator } from '@/utils/wording';

interface Props {
  row: ImportRow;
  isBusy: boolean;
  onPick: (titleId: string) => void;
}

function TitleChoices({ titles, isBusy, onPick }: Props & { titles: Title[] }): ReactElement {
  return (
    <View role="group" aria-label="Titles to choose from">
      {titles.map(title => (
        <TitleRow
          key={title.id}
          title={title}
          subtitle={[upperFirst(MEDIA_WORDS[title.mediaType].one), yearAndCreator(title)]
            .filter(Boolean)
            .join(' · ')}
          hasChevron
          isDisabled={isBusy}
          onPress={() => onPick(title.id)}
        />
      ))}
    </View>
  );
}

export function Candidates(props: Props): ReactElement | null {
  const { candidates, status, titleId } = props.row;
  const titles = candidates.filter(({ id }) => status !== 'matched' || id !== titleId);
  if (!titles.length) return null;
  return (
    <View>
      <AppText variant="small" isBold style={tw`px-md`}>
        {status === 'ambiguous' ? 'Tap the one you meant' : 'Or did you mean'}
      </AppText>
      <TitleChoices titles={titles} {...props} />
    </View>
  );
}

export function TitleSearch(props: Props): ReactElement {
  const [text, setText] = useState(props.row.name.slice(0, MAX_SEARCH_LENGTH));
  const [type, setType] = useState(props.row.mediaType);
  const q = useDebounced(text.trim());
  const { data, error, isLoading, refetch } = useApiQuery(
    catalogApi.search,
    { query: { q, type, limit: 20 } },
    { enabled: q !== '', keepPrevious: true, ignoresLibrary: true },
  );
  return (
    <View>
      <View style={tw`gap-sm px-md pb-sm`}>
        <SearchField
          label="Search the catalogue"
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <MediaTypeChoice value={type} onChange={setType} />
        <RetryBanner error={error} onRetry={refetch} />
        {q !== '' && data?.items.length === 0 && (
          <AppText variant="small" tone="soft">
            Nothing found. Try fewer words, or go back and add it as your own.
          </AppText>
        )}
      </View>
      {isLoading ? (
        <RowSkeletons count={3} />
      ) : (
        <TitleChoices titles={(q && data?.items) || []} {...props} />
      )}
    </View>
  );
}
