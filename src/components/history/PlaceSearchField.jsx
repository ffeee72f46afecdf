import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../config/metrics';

export default function PlaceSearchField({ value, onChange }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  return (
    <TextInput
      aria-label={t('history.place')}
      placeholder={t('history.searchPlaces')}
      placeholderTextColor={colors.muted}
      autoFocus={value === ''}
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={2}
      value={value}
      onChangeText={onChange}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.card,
          borderColor: colors.muted,
          fontFamily: fonts.default.fontFamily,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SCREEN_PADDING,
    marginVertical: 4,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: 12,
    fontSize: 16,
  },
});
