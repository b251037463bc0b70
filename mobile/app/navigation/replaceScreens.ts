import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';
import type { AppParamList } from './types';

/** An action for navigation.dispatch that replaces the top screenCount screens with one, in one transition. */
export function replaceScreens<Name extends keyof AppParamList>(
  screenCount: number,
  name: Name,
  params: AppParamList[Name],
): (state: NavigationState) => NavigationAction {
  return (state) => {
    const routes = [
      ...state.routes.slice(0, -screenCount),
      { key: `${name}-${state.routes.at(-1)?.key}`, name, params },
    ];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}
