import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

// The router declares the list globally, so that pages need not import the router that imports them.
type Params = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** A tab is reached with `popTo('Tabs', { screen: 'Search' })`. */
export function useAppNavigation(): NativeStackNavigationProp<Params> {
  return useNavigation();
}

/** `useRouteParams<'Title'>()`. From a link, every value arrives as unchecked text. */
export function useRouteParams<Name extends keyof Params>(): Params[Name] {
  return useRoute().params as Params[Name];
}
