import type { PathConfig } from '@react-navigation/native';
import type { ReactNode } from 'react';

export interface RouteDefinition extends Pick<PathConfig<object>, 'parse' | 'stringify'> {
  /** A screen with `ScreenProps` of its route. */
  component: (props: never) => ReactNode;
  /** The URL on the web and in deep links, such as `entries/:entryId`. */
  path: string;
  /** A form, which slides up over the screen that opened it. */
  isForm?: boolean;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
