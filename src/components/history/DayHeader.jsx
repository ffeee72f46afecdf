import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  getKnownCost,
  getKnownDriveEnergy,
  sumCharges,
  sumDrives,
} from '../../analytics/totals';
import { SCREEN_PADDING } from '../../config/metrics';
import useFormatter from '../../hooks/useFormatter';
import Typography from '../common/Typography';

const TOTALS_FORMATTERS = {
  drives(rows, formatQuantity) {
    const totals = sumDrives(rows);
    const energyKwh = getKnownDriveEnergy(totals);
    return [
      formatQuantity('distance', totals.distanceKm),
      energyKwh !== null && formatQuantity('energy', energyKwh),
    ];
  },
  charges(rows, formatQuantity) {
    const totals = sumCharges(rows);
    const cost = getKnownCost(totals);
    return [
      formatQuantity('energy', totals.addedKwh),
      cost !== null && formatQuantity('money', cost),
    ];
  },
};

function DayHeader({ kind, dayRows }) {
  const { colors } = useTheme();
  const { formatDayLabel, formatQuantity } = useFormatter();
  return (
    <View style={[styles.header, { backgroundColor: colors.background }]}>
      <Typography role="heading" variant="subtitle">
        {formatDayLabel(dayRows[0].startAt)}
      </Typography>
      <Typography variant="caption" color="muted">
        {TOTALS_FORMATTERS[kind](dayRows, formatQuantity)
          .filter(Boolean)
          .join(' · ')}
      </Typography>
    </View>
  );
}

export default memo(DayHeader);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: SCREEN_PADDING + 4,
    paddingVertical: 8,
  },
});
