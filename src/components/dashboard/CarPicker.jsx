import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { MIN_TOUCH_SIZE } from '../../config/metrics';
import useSession from '../../hooks/useSession';
import { getCarName } from '../../i18n/labels';
import { chooseCar } from '../../store/slices/serversSlice';
import Glyph from '../common/Glyph';

const ITEM_HEIGHT = 48;
const MAX_LIST_WIDTH = 400;
const LIST_MARGIN = 20;
const LIST_BORDER_WIDTH = 1;

const ArrowDown = () => (
  <Glyph name="chevron-down" size={24} color="onHeader" />
);
const ArrowUp = () => <Glyph name="chevron-up" size={24} color="onHeader" />;
const Tick = () => <Glyph name="check" />;

export default function CarPicker({ cars, activeCar }) {
  const { t } = useTranslation();
  const { colors, fonts, cardShadow, dark } = useTheme();
  const listWidth = Math.min(
    useWindowDimensions().width - 2 * LIST_MARGIN,
    MAX_LIST_WIDTH,
  );
  const dispatch = useDispatch();
  const serverId = useSession().server.id;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <DropDownPicker
      // The list items are memoized without their styles, so a theme change remounts them.
      key={dark ? 'dark' : 'light'}
      open={isOpen}
      setOpen={setIsOpen}
      items={cars.map(car => ({ value: car.id, label: getCarName(t, car) }))}
      value={activeCar.id}
      setValue={getCarId =>
        dispatch(chooseCar({ serverId, carId: getCarId() }))
      }
      listMode="SCROLLVIEW"
      // Android cannot scroll a list that lies outside its parent's bounds.
      maxHeight={cars.length * ITEM_HEIGHT + 2 * LIST_BORDER_WIDTH}
      dropDownDirection="BOTTOM"
      closeOnBackPressed
      disableBorderRadius={false}
      // TouchableOpacity does not forward `role`.
      props={{
        accessibilityRole: 'button',
        'aria-label': t('dashboard.car'),
        accessibilityHint: getCarName(t, activeCar),
        'aria-expanded': isOpen,
      }}
      itemProps={{ accessibilityRole: 'button' }}
      labelProps={{ numberOfLines: 1, maxFontSizeMultiplier: 1.4 }}
      itemLabelProps={{ numberOfLines: 1, maxFontSizeMultiplier: 1.6 }}
      ArrowDownIconComponent={ArrowDown}
      ArrowUpIconComponent={ArrowUp}
      TickIconComponent={Tick}
      style={[styles.button, { backgroundColor: colors.header }]}
      textStyle={[
        styles.text,
        { color: colors.text, fontFamily: fonts.default.fontFamily },
      ]}
      labelStyle={[styles.label, { color: colors.onHeader }]}
      listItemContainerStyle={styles.item}
      dropDownContainerStyle={[
        styles.list,
        {
          width: listWidth,
          backgroundColor: colors.card,
          borderColor: colors.muted,
          boxShadow: cardShadow,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-start',
    borderWidth: 0,
    paddingHorizontal: 0,
  },
  text: { fontSize: 16 },
  label: { flex: -1, fontSize: 26, fontWeight: '700' },
  item: { height: ITEM_HEIGHT, paddingHorizontal: 16 },
  list: { borderWidth: LIST_BORDER_WIDTH, borderRadius: 12 },
});
