import { CommonActions, useNavigation } from '@react-navigation/native';
import { v4 as generateUuid } from 'uuid';

import type { TabParamList } from '../types/navigation';

/** Returns a function that opens a tab with exactly `params`, so that its list matches the pressed count. */
export function useOpenList() {
  const navigation = useNavigation();
  return function openList<Name extends keyof TabParamList>(name: Name, params: TabParamList[Name]): void {
    // A new route key remounts the tab, which clears its search text and scroll position.
    navigation.dispatch(state =>
      CommonActions.reset({
        index: state.routes.findIndex(route => route.name === name),
        routes: state.routes.map(route =>
          route.name === name
            ? { key: generateUuid(), name, params }
            : { key: route.key, name: route.name, params: route.params },
        ),
      }),
    );
  };
}
