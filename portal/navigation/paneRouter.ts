import {
  StackRouter,
  type ParamListBase,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;

const PANE_ACTION_TYPES = ['NAVIGATE', 'PUSH', 'GO_BACK'];

/** The list that belongs beside a route which is opened from its URL. */
const LIST_ROUTE_NAMES: Record<string, string> = {
  Member: 'Crew',
  VehicleForm: 'Vehicles',
  MarkForm: 'Marks',
  BrigadeDetailsForm: 'BrigadeDetails',
  StationForm: 'BrigadeDetails',
  PhotoForm: 'BrigadeDetails',
  EditProfile: 'Account',
};

function dropRoutesAfter(state: StackState, routeKey: string | undefined): StackState {
  const index = state.routes.findIndex(({ key }) => key === routeKey);
  if (index === -1 || index === state.index) return state;
  return { ...state, index, routes: state.routes.slice(0, index + 1) };
}

/** A stack whose lower screens stay in use: an action of one replaces the screens above it. */
export function createPaneRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);

  return {
    ...router,

    getStateForAction(state, action, routerOptions) {
      const isPaneAction = PANE_ACTION_TYPES.includes(action.type);
      const baseState = isPaneAction ? dropRoutesAfter(state, action.source) : state;
      return router.getStateForAction(baseState, action, routerOptions);
    },

    getRehydratedState(state, routerOptions) {
      if (state.stale === false) return state;
      const routes = state.routes.flatMap((route) => {
        const name = LIST_ROUTE_NAMES[route.name];
        const needsList = name !== undefined && !state.routes.some((other) => other.name === name);
        return needsList ? [{ name }, route] : [route];
      });
      return router.getRehydratedState({ routes }, routerOptions);
    },
  };
}
