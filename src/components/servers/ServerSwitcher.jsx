import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { SCREEN_PADDING } from '../../config/metrics';
import { selectServers } from '../../store/slices/serversSlice';
import ActionButton from '../common/ActionButton';
import GlyphButton from '../common/GlyphButton';
import ModalWindow from '../common/ModalWindow';
import Typography from '../common/Typography';
import ServerSummary from './ServerSummary';

const MAX_SHEET_WIDTH = 520;

function Backdrop({ style, ...backdropProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint=""
    />
  );
}

/** A bottom sheet over the whole screen. Render it only while it is open. */
export default function ServerSwitcher({ onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const servers = useSelector(selectServers);
  const marginHorizontal = Math.max(
    0,
    (useWindowDimensions().width - MAX_SHEET_WIDTH) / 2,
  );

  function openScreen(name) {
    onClose();
    navigation.navigate(name);
  }

  return (
    <ModalWindow label={t('servers.title')} onDismiss={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top}
          backdropComponent={Backdrop}
          // The default handle and background announce themselves as sliders, in English.
          handleComponent={null}
          backgroundComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={[
            styles.sheet,
            { marginHorizontal, backgroundColor: colors.card },
          ]}
        >
          <BottomSheetScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SCREEN_PADDING },
            ]}
          >
            <View style={[styles.handle, { backgroundColor: colors.muted }]} />
            <View style={styles.heading}>
              <Typography role="heading" variant="title">
                {t('servers.title')}
              </Typography>
              <GlyphButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {servers.map(server => (
              <ServerSummary
                key={server.id}
                server={server}
                onPress={onClose}
              />
            ))}
            <View style={styles.actions}>
              <ActionButton
                mode="contained-tonal"
                label={t('servers.manage')}
                style={styles.action}
                onPress={() => openScreen('Servers')}
              />
              <ActionButton
                label={t('servers.add')}
                style={styles.action}
                onPress={() => openScreen('ServerEditor')}
              />
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  content: { paddingHorizontal: 8 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 12,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingHorizontal: 12,
    paddingTop: 12,
  },
  action: { flexGrow: 1 },
});
