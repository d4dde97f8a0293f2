import { NavigationProvider, useNavigationBuilder } from '@react-navigation/native';
import { use, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ActiveMembershipContext } from '@/hooks/useActiveMembership';
import { DetailRouteContext } from '@/navigation/detailRoute';
import { Stack } from '@/navigation/stack';

import { Pane } from '../shell/Pane';
import { getListWidth, PaneContext } from './paneLayout';
import { createPaneRouter } from './paneRouter';

interface PaneNavigatorProps {
  /** The app's screens. */
  children: ReactNode;
  /** Desktop versions of some of them, by route name. */
  views?: Record<string, ComponentType>;
  /** Shown beside the first screen while it is the only one in the stack. */
  overview?: ReactElement;
}

/** Shows a stack's top screen beside the one that opened it, where both fit. */
export function PaneNavigator({ children, views = {}, overview }: PaneNavigatorProps) {
  const [totalWidth, setTotalWidth] = useState(0);
  const brigadeId = use(ActiveMembershipContext)?.membership.brigade.id;
  const { state, descriptors, NavigationContent } = useNavigationBuilder(createPaneRouter, {
    // A brigade switch removes the routes, whose ids are the old brigade's.
    children: <Stack.Group navigationKey={brigadeId}>{children}</Stack.Group>,
    screenLayout({ route, children: screen }) {
      const DesktopView = views[route.name];
      return <ErrorBoundary>{DesktopView ? <DesktopView /> : screen}</ErrorBoundary>;
    },
  });

  const stack = state.routes.flatMap(({ key }) => descriptors[key] ?? []);
  const showsOverview = overview !== undefined && stack.length === 1;
  const list = stack.at(showsOverview ? -1 : -2);
  const detail = showsOverview ? undefined : stack.at(-1);
  const listWidth = list ? getListWidth(totalWidth, list.route.name, detail?.route.name) : 0;

  return (
    <NavigationContent>
      <View
        style={styles.panes}
        // A hidden tab reports a width of 0.
        onLayout={({ nativeEvent }) => setTotalWidth(nativeEvent.layout.width || totalWidth)}
      >
        {totalWidth > 0 &&
          stack.map((descriptor) => {
            const isList = descriptor === list && listWidth > 0;
            return (
              <PaneContext
                key={descriptor.route.key}
                value={{ isList, width: isList ? listWidth : totalWidth - listWidth }}
              >
                <Pane
                  width={isList ? listWidth : undefined}
                  isHidden={!isList && descriptor !== stack.at(-1)}
                >
                  <DetailRouteContext value={isList && detail ? detail.route : null}>
                    {descriptor.render()}
                  </DetailRouteContext>
                </Pane>
              </PaneContext>
            );
          })}
        {showsOverview && list && listWidth > 0 && (
          <NavigationProvider route={list.route} navigation={list.navigation}>
            <Pane>
              <ErrorBoundary>{overview}</ErrorBoundary>
            </Pane>
          </NavigationProvider>
        )}
      </View>
    </NavigationContent>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
