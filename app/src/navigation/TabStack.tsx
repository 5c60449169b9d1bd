import { NavigationProvider, useIsFocused, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { coveredScreen } from '../platform/coveredScreen';
import { EmptyState } from '../ui/layout/EmptyState';
import { Screen } from '../ui/layout/Screen';
import { useAppTheme } from '../ui/theme';
import { useIsWide } from '../ui/useIsWide';
import { DetailParamsContext } from './hooks';
import type { ScreenName, StackParams } from './params';
import type { RouteProps } from './screenDefinition';
import { ScreenScope } from './ScreenScope';
import { getScreenDefinition, listStackScreenNames, type TabDefinition } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();
const STACK_OPTIONS = { headerShown: false, presentation: coveredScreen.presentation };

/** One tab's stack. In a wide window, a root list moves out of the stack to stay beside it. */
export const TabStack = memo(function TabStack({ tab }: { tab: TabDefinition }): ReactNode {
  const selectionPrompt = useIsWide() ? tab.selectionPrompt : undefined;

  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      layout={({ state, descriptors, children }) => {
        const [rootRoute, detailRoute] = state.routes;
        const root = rootRoute && descriptors[rootRoute.key];
        return (
          <View role="main" style={styles.panes}>
            {root && selectionPrompt !== undefined && (
              <DetailParamsContext value={detailRoute?.params}>
                <ListPane name={tab.name} route={root.route} navigation={root.navigation} />
              </DetailParamsContext>
            )}
            {children}
          </View>
        );
      }}
    >
      {listStackScreenNames(tab).map((name) => (
        <Stack.Screen key={name} name={name}>
          {() => (
            <StackedScreen
              name={name}
              isRoot={name === tab.name}
              selectionPrompt={selectionPrompt}
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
});

const ScreenContent = memo(function ScreenContent({ name }: { name: ScreenName }): ReactNode {
  const route = useRoute<RouteProps<ScreenName>['route']>();
  return createElement(getScreenDefinition(name).component, { route });
});

interface StackedScreenProps {
  name: ScreenName;
  isRoot: boolean;
  selectionPrompt: string | undefined;
}

function StackedScreen({ name, isRoot, selectionPrompt }: StackedScreenProps): ReactNode {
  const isFocused = useIsFocused();
  const hasTabBarBelow = !useIsWide() && !getScreenDefinition(name).hidesTabBar;
  return (
    <ScreenScope isVisible={isFocused} canGoBack={!isRoot} hasTabBarBelow={hasTabBarBelow}>
      {isRoot && selectionPrompt !== undefined ? (
        <Screen title="">
          <EmptyState title={selectionPrompt} />
        </Screen>
      ) : (
        <ScreenContent name={name} />
      )}
    </ScreenScope>
  );
}

type ListPaneProps = { name: ScreenName } & Omit<
  Parameters<typeof NavigationProvider>[0],
  'children'
>;

function ListPane({ name, ...rootScreen }: ListPaneProps): ReactNode {
  const { colors } = useAppTheme();
  const isTabFocused = useIsFocused();
  return (
    <View style={[styles.listPane, { borderColor: colors.outlineVariant }]}>
      <NavigationProvider {...rootScreen}>
        <ScreenScope isListPane isVisible={isTabFocused} canGoBack={false} hasTabBarBelow={false}>
          <ScreenContent name={name} />
        </ScreenScope>
      </NavigationProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '40%', minWidth: 320, maxWidth: 440, borderRightWidth: 1 },
});
