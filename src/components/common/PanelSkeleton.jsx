import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { CARD_GAP, CARD_RADIUS } from '../../config/metrics';

function PanelSkeleton({ count = 1, height = 120 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // SkeletonPlaceholder measures itself only once, so a resize remounts it.
  const { width } = useWindowDimensions();
  return (
    <View
      accessible
      role="progressbar"
      tabIndex={0}
      aria-label={t('common.loading')}
    >
      {/* The shimmer relies on StyleSheet.absoluteFillObject, which React Native 0.86 lacks. */}
      <SkeletonPlaceholder
        key={width}
        speed={0}
        backgroundColor={colors.tint}
        borderRadius={CARD_RADIUS}
      >
        <SkeletonPlaceholder.Item gap={CARD_GAP}>
          {Array.from({ length: count }, (_, index) => (
            <SkeletonPlaceholder.Item key={index} height={height} />
          ))}
        </SkeletonPlaceholder.Item>
      </SkeletonPlaceholder>
    </View>
  );
}

export default memo(PanelSkeleton);
