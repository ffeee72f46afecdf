import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../config/metrics';
import useFormatter from '../../hooks/useFormatter';
import OfflineBadge from '../common/OfflineBadge';
import Pill from '../common/Pill';
import DateRangeDialog from './DateRangeDialog';
import PlaceSearchField from './PlaceSearchField';

/**
 * Each of `toggles`, `{ label, field, value }`, sets or clears one field of `filter`.
 * The pills scroll in one line unless `isWrapping` is true.
 */
export default function FilterBar({ filter, toggles, isWrapping, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isDateDialogOpen, setIsDateDialogOpen] = useState(false);
  const { range = {} } = filter;
  const isSearching = filter.place !== undefined;

  function selectRange(selectedRange) {
    setIsDateDialogOpen(false);
    onChange({ range: selectedRange });
  }

  return (
    <View>
      <ScrollView
        horizontal={!isWrapping}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.bar, isWrapping && styles.wrapping]}
      >
        <OfflineBadge />
        <Pill
          icon={isSearching ? 'magnify-close' : 'magnify'}
          aria-label={t(
            isSearching ? 'history.closeSearch' : 'history.searchPlaces',
          )}
          isSelected={isSearching}
          onPress={() => onChange({ place: isSearching ? undefined : '' })}
        />
        <Pill
          icon="calendar-month"
          label={formatter.formatDateRange(range)}
          isSelected={Boolean(range.from || range.to)}
          onPress={() => setIsDateDialogOpen(true)}
        />
        {toggles.map(({ label, field, value }) => {
          const isSelected = filter[field] === value;
          return (
            <Pill
              key={label}
              role="checkbox"
              aria-checked={isSelected}
              label={label}
              isSelected={isSelected}
              onPress={() =>
                onChange({ [field]: isSelected ? undefined : value })
              }
            />
          );
        })}
      </ScrollView>
      {isSearching && (
        <PlaceSearchField
          value={filter.place}
          onChange={place => onChange({ place })}
        />
      )}
      {isDateDialogOpen && (
        <DateRangeDialog
          range={range}
          onSelect={selectRange}
          onDismiss={() => setIsDateDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: SCREEN_PADDING,
  },
  wrapping: { flexWrap: 'wrap' },
});
