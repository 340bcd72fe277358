import {useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/** Drops a layout event that arrives after the cell's removal, on which FlashList 2.3 throws. */
export default function PagedListCell({onLayout, ...viewProps}: ViewProps) {
  const isMounted = useRef(false);

  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (
    <View
      {...viewProps}
      onLayout={event => isMounted.current && onLayout?.(event)}
    />
  );
}
