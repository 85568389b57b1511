import { useNavigation, useRoute } from '@react-navigation/native';
import { MAX_SEARCH_LENGTH } from '@twinpicks/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { MediaTypeControl, Screen, SearchField } from '@/components';
import { useDebounced } from '@/hooks/useDebounced';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';
import { Results } from './Results';

/** The Hub's pill asks for the keyboard; the tab's own button does not. */
export type SearchParams = { focus?: boolean } | undefined;

export function SearchPage(): ReactElement {
  const mediaType = useMediaType();
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());

  const input = useRef<TextInput>(null);
  const navigation = useNavigation<{ setParams(params: SearchParams): void }>();
  const wantsFocus = (useRoute().params as SearchParams)?.focus;
  useEffect(() => {
    if (!wantsFocus) return;
    input.current?.focus();
    navigation.setParams({ focus: undefined });
  }, [wantsFocus, navigation]);

  return (
    <Screen
      title="Search"
      layout="fill"
      header={
        <View style={tw`gap-sm px-md pb-md`}>
          <SearchField
            ref={input}
            label={`Search ${MEDIA_WORDS[mediaType].many}`}
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChangeText={setText}
          />
          <MediaTypeControl />
        </View>
      }
    >
      <Results key={mediaType} query={query} mediaType={mediaType} />
    </Screen>
  );
}
