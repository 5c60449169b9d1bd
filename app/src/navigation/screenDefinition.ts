import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { ZodType } from 'zod';

import type { ScreenName, StackParams } from './params';

export interface RouteProps<Name extends ScreenName> {
  route: RouteProp<StackParams, Name>;
}

/** Converts a route parameter that is not a string to and from its URL form. */
export interface ParamCodec {
  parse: (text: string) => unknown;
  stringify: (value: unknown) => string;
}

export interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<RouteProps<Name>>;
  /** The URL pattern under the tab's path. Other parameters go in the query string. */
  path: string;
  codecs?: Record<string, ParamCodec>;
  /** For screens with a footer and a keyboard, which need the height on a phone. */
  hidesTabBar?: boolean;
}

export type ScreenDefinitions = { [Name in ScreenName]?: ScreenDefinition<Name> };

/** A URL can be edited by hand, so text that fails `schema` reads as `fallback`. */
export function createJsonCodec<Value>(schema: ZodType<Value>, fallback: Value): ParamCodec {
  return {
    stringify: (value) => JSON.stringify(value),
    parse(text) {
      try {
        return schema.parse(JSON.parse(text));
      } catch {
        return fallback;
      }
    },
  };
}
