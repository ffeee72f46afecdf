import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import Glyph from '../common/Glyph';
import Panel from '../common/Panel';
import Tappable from '../common/Tappable';
import Typography from '../common/Typography';

export default function TabBar({ tabs, activeTab, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Panel role="tablist" style={styles.bar}>
      {tabs.map(tab => {
        const isActive = tab === activeTab;
        const color = isActive ? 'onPrimary' : 'muted';
        return (
          <Tappable
            key={tab.name}
            role="tab"
            aria-selected={isActive}
            style={[
              styles.tab,
              isActive && { backgroundColor: colors.primary },
            ]}
            onPress={() => onSelect(tab)}
          >
            <Glyph name={tab.icon} color={color} />
            <Typography
              variant="label"
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {t(`logbook.${tab.name}.title`)}
            </Typography>
          </Tappable>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  tab: {
    flexGrow: 1,
    minWidth: '23%',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: 12,
  },
});
