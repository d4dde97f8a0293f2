import { useNavigationState } from '@react-navigation/native';

/** The value of `paramName` in the detail that is open beside the calling list. */
export function useSelectedParam(paramName: string): string | undefined {
  return useNavigationState(({ routes }) => {
    const params: Record<string, unknown> = { ...routes.at(-1)?.params };
    const value = params[paramName];
    return typeof value === 'string' ? value : undefined;
  });
}
