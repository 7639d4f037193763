import {AppState} from 'react-native';

/** Calls `listener` each time the app returns to the foreground. Returns a function to unsubscribe. */
export const subscribeToForeground = listener => {
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};
