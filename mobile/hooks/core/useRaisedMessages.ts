import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '../../context/FeedbackContext';

/** While the screen is focused, keeps snackbars above the controls in its lowest controlHeight points. */
export function useRaisedMessages(controlHeight: number): void {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { raiseMessages } = useFeedback();
  const distanceFromBottom = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const offset = distanceFromBottom - insets.bottom + controlHeight;
  useEffect(() => (isFocused ? raiseMessages(offset) : undefined), [isFocused, raiseMessages, offset]);
}
