import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

/**
 * A themed RefreshControl that spins from a pull until `onRefresh()` settles.
 * On Android the scroll view arrives in the other props.
 */
export default function PullToRefresh({ onRefresh, ...refreshControlProps }) {
  const { colors } = useTheme();
  // RefreshControl stops unless `refreshing` is set within the pull's event, and
  // on iOS setting it without a pull shifts the content.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...refreshControlProps}
    />
  );
}
