import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { estimateCost } from '../../analytics/costEstimates';
import useFormatter from '../../hooks/useFormatter';
import useLogbook from '../../hooks/useLogbook';
import Pill from '../common/Pill';
import Typography from '../common/Typography';
import PriceDialog from './PriceDialog';

/** The estimate for a `charge` that has an address but no cost, with the price behind it. */
export default function ChargeEstimate({ charge }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const estimate = estimateCost(useLogbook().prices, charge);
  return (
    <View style={styles.row}>
      {estimate !== null && (
        <Typography variant="subtitle" color="primary" style={styles.text}>
          {t('logbook.prices.estimate', {
            cost: formatQuantity('money', estimate),
          })}
        </Typography>
      )}
      <Pill
        icon="approximately-equal"
        label={t(
          estimate === null
            ? 'logbook.prices.estimateFromPrice'
            : 'logbook.prices.edit',
        )}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <PriceDialog
          address={charge.address}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
