import { importsApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  LabelledField,
  ListRow,
  MediaTypeControl,
  Panel,
  PinnedAction,
  RetryBanner,
  RowList,
  RowSkeletons,
  Screen,
  SectionHeading,
} from '@/components';
import { ExportRow } from '@/components/marks/ExportRow';
import { usePagedQuery } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tw } from '@/styles';
import { PastImport } from './PastImport';
import { MAX_MEGABYTES, useFileImport } from './useFileImport';

export function ImportPage(): ReactElement {
  const navigation = useAppNavigation();
  const past = usePagedQuery(importsApi.all, { query: {} }, { ignoresLibrary: true });
  const file = useFileImport();

  const header = (
    <View style={tw`gap-md px-md py-sm`}>
      <RetryBanner error={past.error} onRetry={past.refetch} />
      <Panel>
        <AppText role="heading" variant="heading">
          Bring your history with you
        </AppText>
        <AppText variant="small" tone="soft">
          Choose a Letterboxd export, as the whole ZIP or one CSV; a CSV from IMDb, Criticker,
          Goodreads or StoryGraph; or any CSV with a title column. Up to {MAX_MEGABYTES}&nbsp;MB.
        </AppText>
        <AppText variant="small">
          Nothing is saved until you have seen it, and you can undo it.
        </AppText>
      </Panel>
      <LabelledField label="If a file names no type, read it as">
        <MediaTypeControl />
      </LabelledField>
      <Panel isFlush>
        <ListRow
          icon="clipboard-outline"
          title="Paste a list"
          subtitle="From your notes, one title a line"
          hasChevron
          onPress={() => navigation.navigate('ImportPaste')}
        />
        <ExportRow />
      </Panel>
      {past.items.length > 0 && <SectionHeading title="Past imports" style={tw`pt-sm`} />}
    </View>
  );
  return (
    <Screen
      title="Import"
      layout="fill"
      footer={
        <>
          {file.problem && <Banner isError message={file.problem} style={tw`mx-md mb-sm`} />}
          <PinnedAction
            icon="document-outline"
            label="Choose a file"
            isBusy={file.isUploading}
            onPress={() => void file.choose()}
          />
        </>
      }
    >
      <RowList
        source={{ ...past, error: null }}
        keyOf={({ id }) => id}
        renderItem={summary => <PastImport summary={summary} />}
        header={header}
        skeleton={<RowSkeletons count={2} isRound />}
      />
    </Screen>
  );
}
