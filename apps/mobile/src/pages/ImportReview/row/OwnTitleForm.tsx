import { ownTitleSchema, type ImportRow, type OwnTitle } from '@twinpicks/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, MediaTypeChoice, TextField } from '@/components';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';

interface Props {
  row: ImportRow;
  isBusy: boolean;
  onSubmit: (title: OwnTitle) => void;
}

export function OwnTitleForm({ row, isBusy, onSubmit }: Props): ReactElement {
  const [mediaType, setMediaType] = useState(row.mediaType);
  const [texts, setTexts] = useState({
    name: row.name,
    year: String(row.year ?? ''),
    creator: row.creator ?? '',
  });
  const [wasTried, setWasTried] = useState(false);
  const { data, error } = ownTitleSchema.safeParse({
    mediaType,
    name: texts.name,
    year: texts.year.trim() ? Number(texts.year) : null,
    creator: texts.creator.trim() || null,
  });
  const field = (name: keyof typeof texts): Omit<ComponentProps<typeof TextField>, 'label'> => ({
    value: texts[name],
    onChangeText: text => setTexts({ ...texts, [name]: text }),
    error: wasTried ? error?.issues.find(issue => issue.path[0] === name)?.message : null,
  });

  return (
    <View style={tw`gap-3 px-md`}>
      <AppText variant="small" tone="soft">
        Only you will see a title that you add.
      </AppText>
      <MediaTypeChoice value={mediaType} onChange={setMediaType} />
      <TextField label="Name" {...field('name')} />
      <TextField label="Year (optional)" inputMode="numeric" {...field('year')} />
      <TextField label={`${MEDIA_WORDS[mediaType].creator} (optional)`} {...field('creator')} />
      <Button
        kind="primary"
        label="Add title"
        isBusy={isBusy}
        onPress={() => (data ? onSubmit(data) : setWasTried(true))}
      />
    </View>
  );
}
