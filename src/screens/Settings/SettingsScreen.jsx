import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import OfflineBadge from '../../components/common/OfflineBadge';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import BackupSection from '../../components/logbook/BackupSection';
import AboutSection from '../../components/settings/AboutSection';
import DisplaySection from '../../components/settings/DisplaySection';
import LockSection from '../../components/settings/LockSection';
import StorageSection from '../../components/settings/StorageSection';
import WidgetSection from '../../components/settings/WidgetSection';
import { CARD_GAP, SPLIT_VIEW_MIN_WIDTH } from '../../config/metrics';

const MAX_WIDTH = 1080;

export default function SettingsScreen() {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= SPLIT_VIEW_MIN_WIDTH;
  const columnStyle = [styles.stack, isWide && styles.column];

  return (
    <Page
      title={t('settings.title')}
      actions={<OfflineBadge />}
      maxWidth={MAX_WIDTH}
    >
      <ScrollBody>
        <View style={[styles.stack, isWide && styles.columns]}>
          <View style={columnStyle}>
            <DisplaySection />
            <WidgetSection />
            <LockSection />
          </View>
          <View style={columnStyle}>
            <BackupSection />
            <StorageSection />
            <AboutSection />
          </View>
        </View>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
