import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { CARD_GAP, CARD_RADIUS } from '../../config/metrics';

export default function PanelSkeleton({ count = 1, height = 120 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {/* The shimmer relies on StyleSheet.absoluteFillObject, which React Native 0.86 lacks. */}
      <SkeletonPlaceholder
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
