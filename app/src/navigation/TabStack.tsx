import { NavigationProvider, useIsFocused, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { coveredScreen } from '../platform/coveredScreen';
import { useLibrary, useLibraryState, useLibraryView } from '../state/library';
import { DetailParamsContext } from './hooks';
import type { ScreenName, StackParams } from './params';
import type { RouteProps } from './screenDefinition';
import { ScreenScope } from './ScreenScope';
import {
  type DefaultDetail,
  getScreenDefinition,
  listStackScreenNames,
  type TabDefinition,
} from './tabs';
import { useNavigationLayout } from './useNavigationLayout';

type StackRoute = RouteProps<ScreenName>['route'];

const Stack = createNativeStackNavigator<StackParams>();
const STACK_OPTIONS = { headerShown: false, presentation: coveredScreen.presentation };

/** One tab's stack. On a tablet, a root list that has rows moves out of the stack to stay beside it. */
export const TabStack = memo(function TabStack({ tab }: { tab: TabDefinition }): ReactNode {
  const library = useLibrary();
  const canSplit = useNavigationLayout() === 'split';
  const isSplit = useLibraryState(
    () => canSplit && tab.defaultDetail?.hasRecords(library.getView()),
  );
  const defaultDetail = isSplit ? tab.defaultDetail : undefined;

  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      layout={({ state, descriptors, children }) => {
        const [rootRoute, detailRoute] = state.routes;
        const root = rootRoute && descriptors[rootRoute.key];
        return (
          <View role="main" style={styles.panes}>
            {root && defaultDetail && (
              <ListPane route={root.route} navigation={root.navigation} isTopRoute={!detailRoute}>
                <SelectableList
                  name={tab.name}
                  detailRoute={detailRoute}
                  defaultDetail={defaultDetail}
                />
              </ListPane>
            )}
            {children}
          </View>
        );
      }}
    >
      {listStackScreenNames(tab).map((name) => (
        <Stack.Screen key={name} name={name}>
          {() =>
            name === tab.name && defaultDetail ? (
              <DefaultDetailPane {...defaultDetail} />
            ) : (
              <StackedScreen name={name} isRoot={name === tab.name} />
            )
          }
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
});

const ScreenContent = memo(function ScreenContent({ name }: { name: ScreenName }): ReactNode {
  const route = useRoute<StackRoute>();
  return createElement(getScreenDefinition(name).component, { route });
});

function StackedScreen({ name, isRoot }: { name: ScreenName; isRoot: boolean }): ReactNode {
  const isFocused = useIsFocused();
  const hasTabBarBelow = useNavigationLayout() === 'bar' && !getScreenDefinition(name).hidesTabBar;
  return (
    <ScreenScope
      status={isFocused ? 'current' : 'covered'}
      canGoBack={!isRoot}
      hasTabBarBelow={hasTabBarBelow}
    >
      <ScreenContent name={name} />
    </ScreenScope>
  );
}

type ListPaneProps = { isTopRoute: boolean } & Parameters<typeof NavigationProvider>[0];

function ListPane({ isTopRoute, children, ...rootScreen }: ListPaneProps): ReactNode {
  const isTabFocused = useIsFocused();
  const statusInTab = isTopRoute ? 'current' : 'visible';
  return (
    <View style={styles.listPane}>
      <NavigationProvider {...rootScreen}>
        <ScreenScope isListPane status={isTabFocused ? statusInTab : 'covered'}>
          {children}
        </ScreenScope>
      </NavigationProvider>
    </View>
  );
}

interface SelectableListProps {
  name: ScreenName;
  detailRoute: { params?: object } | undefined;
  defaultDetail: DefaultDetail;
}

function SelectableList({ name, detailRoute, defaultDetail }: SelectableListProps): ReactNode {
  const view = useLibraryView();
  const params = detailRoute ? detailRoute.params : view.derive(defaultDetail.getParams);
  return (
    <DetailParamsContext value={params}>
      <ScreenContent name={name} />
    </DetailParamsContext>
  );
}

function DefaultDetailPane(defaultDetail: DefaultDetail): ReactNode {
  return (
    <ScreenScope status={useIsFocused() ? 'visible' : 'covered'}>
      <DefaultDetailContent {...defaultDetail} />
    </ScreenScope>
  );
}

const DefaultDetailContent = memo(function DefaultDetailContent({
  name,
  getParams,
}: DefaultDetail): ReactNode {
  const params = useLibraryView().derive(getParams);
  // The key resets the screen's state, such as an open dialog, when another record becomes first.
  const key = JSON.stringify(params);
  const route = { key, name, params } as StackRoute;
  return createElement(getScreenDefinition(name).component, { key, route });
});

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '40%', minWidth: 320, maxWidth: 440 },
});
