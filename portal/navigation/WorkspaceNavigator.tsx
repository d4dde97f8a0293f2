import {
  getFocusedRouteNameFromRoute,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useRef, type MouseEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { createSourceRouter } from '@/navigation/sourceRouter';
import { stackDefaults } from '@/navigation/stack';
import { ActiveAlarmBar } from '@/screens/alarm/ActiveAlarmBar';

import { Pane } from '../shell/Pane';
import { RouteDialog } from '../shell/RouteDialog';
import styles from '../shell/shell.module.css';
import { Sidebar } from '../shell/Sidebar';
import { useHasSidebar } from '../shell/useHasSidebar';
import { usePageTitle } from '../shell/usePageTitle';
import { useSpaceKeyActivation } from '../shell/useSpaceKeyActivation';
import { useUnloadGuard } from '../shell/useUnloadGuard';
import { useDocumentAppearance } from '../useDocumentAppearance';

const MIN_PANEL_WINDOW_WIDTH = 1100;
const PANEL_ROUTE_NAME = 'BrigadeCard';

const DIALOGS = {
  SignIn: { labelKey: 'common.gate.signIn', size: 'small' },
  Join: { labelKey: 'common.gate.join', size: 'medium' },
  NewAlarm: { labelKey: 'alarm.form.newTitle', size: 'large' },
  Alarm: { labelKey: 'alarm.title', size: 'large' },
} as const;

function isDialogName(routeName: string): routeName is keyof typeof DIALOGS {
  return routeName in DIALOGS;
}

/** The root stack beside the sidebar: one page, a brigade's panel next to it, a dialog over both. */
export function WorkspaceNavigator({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const mainRef = useRef<HTMLElement>(null);
  const hasSidebar = useHasSidebar();
  const fitsPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, {
    children,
    screenLayout: stackDefaults.screenLayout,
    UNSTABLE_router: createSourceRouter,
  });

  const stack = state.routes.flatMap(({ key }) => descriptors[key] ?? []);
  const pages = stack.filter(({ route }) => !isDialogName(route.name));
  const hasPanel = fitsPanel && pages.at(-1)?.route.name === PANEL_ROUTE_NAME;
  const visiblePages = pages.slice(hasPanel ? -2 : -1);
  const mainRoute = visiblePages[0]?.route;
  const tabName =
    mainRoute?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(mainRoute) ?? 'MapTab') : undefined;

  useDocumentAppearance(usePageTitle(tabName));
  useSpaceKeyActivation();
  useUnloadGuard();

  function skipToContent(event: MouseEvent) {
    event.preventDefault();
    mainRef.current?.focus();
  }

  return (
    <NavigationContent>
      <div className={styles.workspace} inert={stack.at(-1) !== pages.at(-1)}>
        {hasSidebar && (
          <>
            <a href="#content" className={styles.skipLink} onClick={skipToContent}>
              {t('portal.skipToContent')}
            </a>
            <Sidebar currentTabName={tabName} />
          </>
        )}
        <main ref={mainRef} id="content" tabIndex={-1} className={styles.pane}>
          {hasSidebar && tabName && <ActiveAlarmBar />}
          <div className={styles.main}>
            {pages.map((page) => (
              <Pane
                key={page.route.key}
                isHidden={!visiblePages.includes(page)}
                isPanel={page === visiblePages[1]}
              >
                {page.render()}
              </Pane>
            ))}
          </div>
        </main>
      </div>
      {stack.map(({ route, navigation, render }, index) => {
        if (!isDialogName(route.name)) return null;
        const { labelKey, size } = DIALOGS[route.name];
        return (
          <RouteDialog
            key={route.key}
            label={t(labelKey)}
            size={size}
            isHidden={index !== state.index}
            onEscape={navigation.goBack}
          >
            {render()}
          </RouteDialog>
        );
      })}
    </NavigationContent>
  );
}
