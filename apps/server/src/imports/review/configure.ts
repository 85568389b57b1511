import type { EndpointRequest, importsApi } from '@twinpicks/core';
import { invalid } from '../../http/errors';
import type { StoredImport } from '../tables';

type Choices = EndpointRequest<typeof importsApi.configure>['body'];

/** The import's assumptions and lists after the user's choices. */
export function applyChoices(
  { assumptions, lists }: StoredImport,
  { states = {}, ratingScale, dateOrder, chosenListIds }: Choices,
): Pick<StoredImport, 'assumptions' | 'lists'> {
  const chosenStates = new Map(Object.entries(states));
  if (
    [...chosenStates.keys()].some(key => !assumptions.states.some(({ group }) => group === key))
  ) {
    throw invalid('states', 'Use the groups that the import lists.');
  }
  if (ratingScale && !assumptions.ratingScale) {
    throw invalid('ratingScale', 'The source of this import fixes its scale.');
  }
  if (dateOrder && !assumptions.dates) {
    throw invalid('dateOrder', 'No date in this import can be read two ways.');
  }
  if (chosenListIds?.some(id => id < 1 || id > lists.length)) {
    throw invalid('chosenListIds', 'Use the ids of the lists that the import offers.');
  }
  const chosenLists = chosenListIds && new Set(chosenListIds);
  return {
    assumptions: {
      states: assumptions.states.map(assumed => {
        const state = chosenStates.get(assumed.group);
        return state === undefined ? assumed : { ...assumed, state };
      }),
      ratingScale: ratingScale ?? assumptions.ratingScale,
      dates: assumptions.dates && {
        ...assumptions.dates,
        order: dateOrder ?? assumptions.dates.order,
      },
    },
    lists: lists.map(list => ({ ...list, isChosen: chosenLists?.has(list.id) ?? list.isChosen })),
  };
}
