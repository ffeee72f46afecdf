import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import useHistoryRows from '../../hooks/useHistoryRows';
import { getPlaceName } from '../../i18n/labels';
import ActionButton from '../common/ActionButton';
import ErrorNotice from '../common/ErrorNotice';
import PanelSkeleton from '../common/PanelSkeleton';
import PromptDialog from '../common/PromptDialog';
import ListEntry from '../statistics/ListEntry';

const PAGE_SIZE = 25;

/** Lists the DC charges other than `charge`, newest first. */
export default function CurvePickerDialog({ charge, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rowsQuery = useHistoryRows({ kinds: ['charges'], isCacheOnly: true });
  const candidates = rowsQuery.data?.charges.filter(
    ({ type, startAt }) => type === 'DC' && startAt !== charge.startAt,
  );

  return (
    <PromptDialog
      title={t('logbook.compare.chooseCharge')}
      message={candidates?.length === 0 && t('logbook.compare.noOtherCharges')}
      onDismiss={onDismiss}
    >
      {rowsQuery.isPending && <PanelSkeleton count={3} height={56} />}
      <ErrorNotice error={rowsQuery.error} onRetry={rowsQuery.refetch} />
      <View>
        {candidates?.slice(0, visibleCount).map(candidate => (
          <ListEntry
            key={candidate.id}
            title={getPlaceName(t, candidate.address)}
            value={formatQuantity('energy', candidate.addedKwh)}
            caption={formatDate('dateTime', candidate.startAt)}
            valueCaption={formatQuantity('temperature', candidate.outsideTempC)}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </View>
      {visibleCount < candidates?.length && (
        <ActionButton
          mode="text"
          label={t('statistics.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </PromptDialog>
  );
}
