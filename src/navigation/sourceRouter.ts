import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const SOURCE_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Applies `goBack` and `replace` to the screen that calls them instead of the top of the stack.
 * Otherwise a form whose save ends under an incoming alarm would close that alarm.
 */
export function createSourceRouter<State extends NavigationState, Action extends NavigationAction>(
  stackRouter: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const appliesToSource =
        SOURCE_ACTION_TYPES.includes(action.type) &&
        state.routes.some(({ key }) => key === action.source);
      const targetedAction = appliesToSource ? { ...action, target: state.key } : action;
      return stackRouter.getStateForAction(state, targetedAction, options);
    },
  };
}
