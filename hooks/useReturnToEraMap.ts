import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';

/**
 * Returns a function that closes every screen above the era map, the chapter list included.
 * Navigating or dismissing to `/` would push a second map over an open chapter list.
 */
export function useReturnToEraMap(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(
      StackActions.popTo('(tabs)', { screen: '(story)', params: { screen: 'index', pop: true } }),
    );
}
