import type { Person } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, PersonRow, SectionHeading } from '@/components';
import { tw } from '@/styles';

interface Props {
  title: string;
  people: Person[] | undefined;
  relation: 'incoming' | 'outgoing';
}

const FIRST_FEW = 3;
const MORE_AT_A_TIME = 20;

/** Open requests, a few at first, so that many of them cannot bury the friends. */
export function Requests({ title, people, relation }: Props): ReactElement | null {
  const [limit, setLimit] = useState(FIRST_FEW);
  if (!people?.length) return null;
  return (
    <View role="group" aria-label={title} style={tw`pt-md`}>
      <SectionHeading title={title} style={tw`px-md pb-xs`} />
      {people.slice(0, limit).map(person => (
        <PersonRow key={person.username} {...person} relation={relation} />
      ))}
      {people.length > limit && (
        <Button
          isSmall
          kind="quiet"
          label={`Show more (${people.length - limit})`}
          onPress={() => setLimit(limit + MORE_AT_A_TIME)}
        />
      )}
    </View>
  );
}
