import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Passes a layout event only to the cell's current handler. FlashList throws when an event for a removed
 * index arrives late, as happens while a search narrows a list: github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}
