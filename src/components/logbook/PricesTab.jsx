import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findPrice, listChargeAddresses } from '../../analytics/costEstimates';
import useFormatter from '../../hooks/useFormatter';
import useHistoryRows from '../../hooks/useHistoryRows';
import useLogbook from '../../hooks/useLogbook';
import EmptyMessage from '../common/EmptyMessage';
import MissingDatesNotice from '../history/MissingDatesNotice';
import Columns from '../layout/Columns';
import ListPanel from '../common/ListPanel';
import MethodNote from '../statistics/MethodNote';
import QueryFallback from '../common/QueryFallback';
import CostTotals from './CostTotals';
import PriceDialog from './PriceDialog';

export default function PricesTab() {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const { prices } = useLogbook();
  const [editedAddress, setEditedAddress] = useState(null);
  const rowsQuery = useHistoryRows({ kinds: ['charges'] });
  const charges = rowsQuery.data?.charges;
  const addresses = useMemo(
    () => listChargeAddresses(charges ?? []),
    [charges],
  );
  if (!charges) {
    return <QueryFallback query={rowsQuery} />;
  }
  const { missingRanges } = rowsQuery.data;
  if ([charges, prices, missingRanges].every(list => list.length === 0)) {
    return (
      <EmptyMessage
        icon="cash"
        title={t('history.charges.empty')}
        message={t('logbook.prices.emptyAdvice')}
      />
    );
  }

  const formatMinuteOfDay = minute =>
    formatDate('time', new Date(new Date().getFullYear(), 0, 1, 0, minute));
  const describePrice = ({ address, pricePerKwh, offPeak }) => ({
    title: address,
    value: t('logbook.prices.perKwh', {
      price: formatQuantity('unitPrice', pricePerKwh),
    }),
    caption: offPeak
      ? t('logbook.prices.offPeakSummary', {
          price: formatQuantity('unitPrice', offPeak.pricePerKwh),
          start: formatMinuteOfDay(offPeak.startMinute),
          end: formatMinuteOfDay(offPeak.endMinute),
        })
      : t('logbook.prices.allDay'),
    onPress: () => setEditedAddress(address),
  });
  const describeAddress = ({ address, unpricedCount }) => ({
    title: address,
    caption:
      unpricedCount > 0
        ? t('logbook.prices.unpriced', { count: unpricedCount })
        : t('logbook.prices.allPriced'),
    onPress: () => setEditedAddress(address),
  });

  return (
    <>
      <MissingDatesNotice ranges={missingRanges} />
      <Columns>
        <>
          <CostTotals charges={charges} prices={prices} />
          <ListPanel
            title={t('logbook.prices.saved')}
            items={prices}
            describeItem={describePrice}
          />
        </>
        <ListPanel
          title={t('logbook.prices.add')}
          items={addresses.filter(({ address }) => !findPrice(prices, address))}
          initialCount={5}
          describeItem={describeAddress}
        />
      </Columns>
      <MethodNote text={t('logbook.prices.method')} />
      {editedAddress !== null && (
        <PriceDialog
          address={editedAddress}
          onClose={() => setEditedAddress(null)}
        />
      )}
    </>
  );
}
