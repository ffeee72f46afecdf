import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import GlyphBadge from '../common/GlyphBadge';
import Tappable from '../common/Tappable';
import Typography from '../common/Typography';

const SHORTCUTS = [
  { screen: 'Drives', name: 'drives', icon: 'road-variant' },
  { screen: 'Charges', name: 'charges', icon: 'ev-station' },
  { screen: 'Statistics', name: 'statistics', icon: 'chart-bar' },
  { screen: 'Logbook', name: 'logbook', icon: 'book-open-variant' },
];

export default function ShortcutRow({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.row, style]}>
      {SHORTCUTS.map(({ screen, name, icon }) => (
        <Tappable
          key={screen}
          style={styles.shortcut}
          onPress={() => navigation.navigate(screen)}
        >
          <GlyphBadge
            name={icon}
            size={52}
            background="headerTint"
            color="onHeader"
          />
          <Typography
            variant="label"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {t(`dashboard.shortcuts.${name}`)}
          </Typography>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  shortcut: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 6 },
});
