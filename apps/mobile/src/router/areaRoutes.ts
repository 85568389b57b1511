import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface AreaRoute {
  page: ComponentType;
  /** Under `/app/`, with `:name` for a param. Other params go in the query string. */
  path: string;
  /** Names the browser's tab. */
  title: string;
  options?: NativeStackNavigationOptions;
}

/** One area's screens in the stack. Keep params to strings, so that a link can carry them. */
export type AreaRoutes<Params> = Record<keyof Params, AreaRoute>;
