import {useState} from 'react';
import {RefreshControl, type ViewProps} from 'react-native';
import {useColors} from '../../styles/theme';

interface Props extends ViewProps {
  onRefresh(): Promise<unknown>;
}

/** Spins for a pull only, never for a background refetch. A scroll view supplies `viewProps`. */
export default function PullToRefresh({onRefresh, ...viewProps}: Props) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
