import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import useHistoryRows from '../../hooks/useHistoryRows';
import { getPlaceName } from '../../i18n/labels';
import useVisibleItems from '../../hooks/useVisibleItems';
import ShowMoreButton from '../common/ShowMoreButton';
import ErrorNotice from '../common/ErrorNotice';
import PanelSkeleton from '../common/PanelSkeleton';
import PromptDialog from '../common/PromptDialog';
import ListEntry from '../common/ListEntry';

const INITIAL_COUNT = 25;

/** Lists the DC charges other than `charge`, newest first. */
export default function CurvePickerDialog({ charge, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const rowsQuery = useHistoryRows({ kinds: ['charges'], isCacheOnly: true });
  const candidates = rowsQuery.data?.charges.filter(
    ({ type, startAt }) => type === 'DC' && startAt !== charge.startAt,
  );
  const { visibleItems, showMore } = useVisibleItems(
    candidates ?? [],
    INITIAL_COUNT,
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
        {visibleItems.map(candidate => (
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
      <ShowMoreButton onPress={showMore} />
    </PromptDialog>
  );
}
