import { router, useNavigation } from 'expo-router';

/** Returns a function that goes back once, however often it is called. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace('/');
    }
  };
}
