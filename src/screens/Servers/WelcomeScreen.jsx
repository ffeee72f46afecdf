import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ActionButton from '../../components/common/ActionButton';
import BrandMark from '../../components/common/BrandMark';
import GlyphBadge from '../../components/common/GlyphBadge';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import BrandHeader from '../../components/layout/BrandHeader';
import { SCREEN_PADDING } from '../../config/metrics';

const FEATURE_ICONS = {
  server: 'server',
  history: 'chart-timeline-variant',
  privacy: 'shield-check',
};

// Below this window height, a smaller hero keeps the button in view.
const MIN_REGULAR_HEIGHT = 760;

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <BrandHeader>
        <View style={[styles.hero, isCompact && styles.compactHero]}>
          <BrandMark size={isCompact ? 72 : 96} />
          <Typography
            role="heading"
            variant="display"
            color="onHeader"
            maxFontSizeMultiplier={1.4}
          >
            {t('common.appName')}
          </Typography>
          <Typography color="onHeaderMuted" style={styles.centered}>
            {t('servers.welcome.tagline')}
          </Typography>
        </View>
      </BrandHeader>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.body}>
        <Panel style={styles.features}>
          {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
            <View key={name} style={styles.feature}>
              <GlyphBadge name={icon} size={40} />
              <View style={styles.featureText}>
                <Typography variant="subtitle">
                  {t(`servers.welcome.${name}.title`)}
                </Typography>
                <Typography variant="caption" color="muted">
                  {t(`servers.welcome.${name}.message`)}
                </Typography>
              </View>
            </View>
          ))}
        </Panel>
        <ActionButton
          label={t('servers.add')}
          onPress={() => navigation.navigate('ServerEditor')}
        />
        <Typography variant="axis" color="muted" style={styles.centered}>
          {t('common.unofficialNotice')}
        </Typography>
      </SafeAreaView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 56,
  },
  compactHero: { paddingTop: 16, paddingBottom: 24 },
  centered: { textAlign: 'center' },
  body: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 520,
    gap: 20,
    padding: SCREEN_PADDING,
  },
  features: { gap: 20, paddingVertical: 20 },
  feature: { flexDirection: 'row', gap: 12 },
  featureText: { flex: 1, gap: 2 },
});
