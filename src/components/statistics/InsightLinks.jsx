import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateHealthPercent } from '../../analytics/batteryHealth';
import useBatteryHealth from '../../hooks/useBatteryHealth';
import useFormatter from '../../hooks/useFormatter';
import useNewCapacity from '../../hooks/useNewCapacity';
import LinkRow from '../common/LinkRow';
import Columns from '../layout/Columns';
import { INSIGHTS } from './insightTable';

function InsightLinks() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const navigation = useNavigation();
  const health = useBatteryHealth({ isCacheOnly: true }).data?.health;
  const [newCapacityKwh] = useNewCapacity();
  const healthText =
    health &&
    formatQuantity('percent', calculateHealthPercent(health, newCapacityKwh));

  return (
    <Columns minWidth={320}>
      {Object.entries(INSIGHTS).map(([name, { screen, icon }]) => (
        <LinkRow
          key={name}
          icon={icon}
          title={t(`statistics.${name}.title`)}
          caption={t(`statistics.${name}.caption`)}
          value={name === 'battery' ? healthText : null}
          style={styles.link}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Columns>
  );
}

export default memo(InsightLinks);

const styles = StyleSheet.create({
  link: { flexGrow: 1 },
});
