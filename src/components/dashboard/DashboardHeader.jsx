import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  SPLIT_VIEW_MIN_WIDTH,
  WIDE_CONTENT_WIDTH,
} from '../../config/metrics';
import useSession from '../../hooks/useSession';
import Glyph from '../common/Glyph';
import GlyphButton from '../common/GlyphButton';
import OfflineBadge from '../common/OfflineBadge';
import Tappable from '../common/Tappable';
import Typography from '../common/Typography';
import BrandHeader from '../layout/BrandHeader';
import CarPicker from './CarPicker';
import ShortcutRow from './ShortcutRow';
import StatusAge from './StatusAge';

// The header does not scroll, so its text must leave room for the tiles.
const MAX_FONT_SCALE = 1.4;

export default function DashboardHeader({
  cars,
  car,
  isRefreshing,
  onSwitchServer,
  onRefresh,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { server } = useSession();
  const isWide = useWindowDimensions().width >= SPLIT_VIEW_MIN_WIDTH;

  return (
    <BrandHeader>
      <View style={[styles.content, isWide && styles.wideContent]}>
        <View style={[styles.identity, isWide && styles.fill]}>
          <View style={styles.titleRow}>
            <View style={styles.fill}>
              {car ? (
                <CarPicker cars={cars} activeCar={car} />
              ) : (
                <Typography
                  role="heading"
                  variant="headline"
                  color="onHeader"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {t('common.appName')}
                </Typography>
              )}
            </View>
            {car && (
              <Tappable
                style={styles.editButton}
                onPress={() => navigation.navigate('DashboardEditor')}
              >
                <Typography color="onHeader" maxFontSizeMultiplier={1.2}>
                  {t('common.edit')}
                </Typography>
              </Tappable>
            )}
            <GlyphButton
              icon="refresh"
              color="onHeader"
              label={t('common.refresh')}
              isBusy={isRefreshing}
              onPress={onRefresh}
            />
            <GlyphButton
              icon="cog-outline"
              color="onHeader"
              label={t('dashboard.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
          <View style={styles.serverRow}>
            <Tappable
              aria-label={t('servers.switch')}
              accessibilityHint={server.name}
              style={styles.serverButton}
              onPress={onSwitchServer}
            >
              <Glyph name="server" size={16} color="onHeaderMuted" />
              <Typography
                variant="label"
                color="onHeader"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.shrink}
              >
                {server.name}
              </Typography>
              <Glyph
                name="unfold-more-horizontal"
                size={16}
                color="onHeaderMuted"
              />
            </Tappable>
            {car && (
              <Typography
                variant="caption"
                color="onHeaderMuted"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                <StatusAge carId={car.id} />
              </Typography>
            )}
            <OfflineBadge />
          </View>
        </View>
        {car && <ShortcutRow style={isWide && styles.wideShortcuts} />}
      </View>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDE_CONTENT_WIDTH,
    gap: 4,
    paddingHorizontal: 8,
    paddingTop: 12,
    paddingBottom: 16,
  },
  wideContent: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  identity: { zIndex: 1, paddingLeft: 12 },
  titleRow: { zIndex: 1, flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  editButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  serverRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: -8,
    paddingVertical: 12,
  },
  serverButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    // The touch target overlaps the gaps, which keeps a wrapped row close.
    marginVertical: -12,
  },
  wideShortcuts: { width: 360 },
});
