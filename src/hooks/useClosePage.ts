import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/**
 * Returns a function that removes the calling page from the stack, for use after a request.
 * By then the user may have left the page or opened another, which `goBack` would close instead.
 */
export function useClosePage(): () => void {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();

  return () => {
    const stack = navigation.getState();
    if (stack?.routes.some(route => route.key === routeKey)) {
      navigation.dispatch({
        ...StackActions.pop(),
        source: routeKey,
        target: stack.key,
      });
    }
  };
}
