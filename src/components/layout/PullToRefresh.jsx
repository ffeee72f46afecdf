import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A themed RefreshControl. On Android the scroll view arrives in the other props. */
export default function PullToRefresh({
  isRefreshing,
  ...refreshControlProps
}) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...refreshControlProps}
    />
  );
}
