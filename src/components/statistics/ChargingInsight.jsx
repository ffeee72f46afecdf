import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MIN_CHARGE_COUNT,
  buildChargingBreakdown,
} from '../../analytics/chargingBreakdown';
import useFormatter from '../../hooks/useFormatter';
import { getPlaceName } from '../../i18n/labels';
import ChargingHeadline from './ChargingHeadline';
import Columns from '../layout/Columns';
import InsufficientData from './InsufficientData';
import ListPanel from '../common/ListPanel';
import MethodNote from './MethodNote';

export default function ChargingInsight({ charges, lifetime }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const navigation = useNavigation();
  const breakdown = useMemo(() => buildChargingBreakdown(charges), [charges]);
  if (!breakdown) {
    return (
      <InsufficientData
        name="charging"
        values={{ minimum: MIN_CHARGE_COUNT }}
      />
    );
  }

  const { total, types, places, range } = breakdown;
  const formatPrice = costPerKwh =>
    costPerKwh === null
      ? t('statistics.charging.noPrice')
      : t('statistics.charging.price', {
          price: formatQuantity('money', costPerKwh),
        });
  const describeType = summary => ({
    title: t(`statistics.charging.${summary.type}`, {
      share: formatQuantity('percent', summary.sharePercent),
    }),
    value: formatQuantity('totalEnergy', summary.addedKwh),
    barFraction: summary.sharePercent / 100,
    caption: t(
      summary.lossPercent === null
        ? 'common.chargeCount'
        : 'statistics.charging.countWithLoss',
      {
        count: summary.chargeCount,
        loss: formatQuantity('precisePercent', summary.lossPercent),
      },
    ),
    valueCaption: formatPrice(summary.costPerKwh),
  });
  const describePlace = ({ address, addedKwh, chargeCount, costPerKwh }) => ({
    title: getPlaceName(t, address),
    value: formatQuantity('totalEnergy', addedKwh),
    barFraction: addedKwh / places[0].addedKwh,
    caption: t('common.chargeCount', { count: chargeCount }),
    valueCaption: formatPrice(costPerKwh),
    onPress:
      address &&
      (() => navigation.navigate('Charges', { filter: { place: address } })),
  });

  return (
    <>
      <Columns>
        <>
          <ChargingHeadline total={total} lifetime={lifetime} />
          <ListPanel
            title={t('statistics.charging.types')}
            items={types}
            describeItem={describeType}
          />
        </>
        <ListPanel
          title={t('statistics.charging.places')}
          items={places}
          describeItem={describePlace}
          initialCount={5}
        />
      </Columns>
      <MethodNote text={t('statistics.charging.method')} range={range} />
    </>
  );
}
