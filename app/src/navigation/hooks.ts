import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, use, useCallback } from 'react';

import { ScreenFrameContext } from '../ui/layout/screenFrame';
import type { ScreenName, StackParams } from './params';

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

export type OpenScreen = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends StackParams[Name] ? [StackParams[Name]?] : [StackParams[Name]]
) => void;

/** Pushes a screen. From the list pane of a wide window, it replaces the detail pane instead. */
export function useOpenScreen(): OpenScreen {
  const navigation = useStackNavigation();
  const { isListPane } = use(ScreenFrameContext);

  return useCallback<OpenScreen>(
    (name, ...[params]) => {
      if (isListPane) {
        navigation.dispatch((state) => {
          const routes = [...state.routes.slice(0, 1), { name, params }];
          return CommonActions.reset({ ...state, routes, index: 1 });
        });
        // The second tap of a double tap arrives after this screen has lost focus.
      } else if (navigation.isFocused()) {
        navigation.dispatch(StackActions.push(name, params));
      }
    },
    [navigation, isListPane],
  );
}

/** The route parameters of the detail pane, provided to the list pane beside it. */
export const DetailParamsContext = createContext<object | undefined>(undefined);

/** Whether the detail pane shows the record with `recordId`. Always false on a phone. */
export function useIsShownInDetailPane(recordId: string): boolean {
  return refersToRecord(use(DetailParamsContext), recordId);
}

/** Pops the screens of a record that was just deleted: its form, and its detail screen under that. */
export function useLeaveRecord(): (recordId: string) => void {
  const navigation = useStackNavigation();
  return (recordId) => {
    const topFirstRoutes = [...navigation.getState().routes].reverse();
    const popCount = topFirstRoutes.findIndex(({ params }) => !refersToRecord(params, recordId));
    // A tablet's default detail has no route of its own.
    if (popCount > 0) navigation.pop(popCount);
  };
}

function refersToRecord(params: object | undefined, recordId: string): boolean {
  return Object.values(params ?? {}).includes(recordId);
}
