import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../config/metrics';
import useFormatter from '../../hooks/useFormatter';
import OfflineBadge from '../common/OfflineBadge';
import Pill from '../common/Pill';
import DateRangeDialog from './DateRangeDialog';

/** Each of `toggles`, `{ label, field, value }`, sets or clears one field of `filter`. */
export default function FilterBar({ filter, toggles, onChange }) {
  const formatter = useFormatter();
  const [isDateDialogOpen, setIsDateDialogOpen] = useState(false);
  const { range = {} } = filter;

  function selectRange(selectedRange) {
    setIsDateDialogOpen(false);
    onChange({ range: selectedRange });
  }

  return (
    <View style={styles.bar}>
      <OfflineBadge />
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: SCREEN_PADDING,
  },
});
