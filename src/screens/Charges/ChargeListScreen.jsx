import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRowMatcher } from '../../analytics/rowFilter';
import ChargeDetail from '../../components/charges/ChargeDetail';
import ChargeRow from '../../components/charges/ChargeRow';
import RunningChargeRow from '../../components/charges/RunningChargeRow';
import HistoryBrowser from '../../components/history/HistoryBrowser';
import useRowSelection from '../../hooks/useRowSelection';
import { isInRange } from '../../utils/calendar';

export default function ChargeListScreen({ route }) {
  const { t } = useTranslation();
  const selection = useRowSelection('ChargeDetail');
  const [filter, setFilter] = useState(route.params?.filter ?? {});
  const toggles = [
    { label: t('common.chargeType.AC'), field: 'chargeType', value: 'AC' },
    { label: t('common.chargeType.DC'), field: 'chargeType', value: 'DC' },
    {
      label: t('history.charges.noCost'),
      field: 'isUnpricedOnly',
      value: true,
    },
  ];

  function renderRunningCharge(finishedRows) {
    return (
      <RunningChargeRow
        finishedRows={finishedRows}
        isMatch={row =>
          isInRange(row.startAt, filter.range ?? {}) &&
          createRowMatcher(filter)(row)
        }
        selectedRow={selection.selectedRow}
        onPress={selection.openRow}
      />
    );
  }

  return (
    <HistoryBrowser
      kind="charges"
      icon="ev-station"
      filter={filter}
      toggles={toggles}
      onFilterChange={setFilter}
      selection={selection}
      RowComponent={ChargeRow}
      DetailComponent={ChargeDetail}
      renderLeadingRow={renderRunningCharge}
    />
  );
}
