import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

export const ClosedSnackbarHeightContext = createContext(0);

/**
 * Ends the scrolling content. It grows as much as the viewport does when the snackbar closes, so
 * the scroll offset stays valid and no control moves.
 */
export function SnackbarSpacer(): ReactNode {
  const height = useContext(ClosedSnackbarHeightContext);
  return <View style={{ height }} />;
}
