import { NavigationContext, StackActions } from '@react-navigation/native';
import type { TitleSummary } from '@twinpicks/core';
import { useContext } from 'react';
import { noteOpenedTitle } from '@/store/openedTitles';

export function useOpenTitle(): (title: TitleSummary) => void {
  const navigation = useContext(NavigationContext);
  return title => {
    noteOpenedTitle(title);
    navigation?.dispatch(StackActions.push('Title', { titleId: title.id }));
  };
}
