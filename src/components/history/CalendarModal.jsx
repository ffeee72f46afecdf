import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  Calendar,
  DatePickerInput,
  de,
  en,
  es,
  fr,
  registerTranslation,
  zh,
} from 'react-native-paper-dates';
import { SafeAreaView } from 'react-native-safe-area-context';
import useRuntime from '../../hooks/useRuntime';
import { selectLanguageTag } from '../../i18n/languages';
import ActionButton from '../common/ActionButton';
import ModalWindow from '../common/ModalWindow';
import Panel from '../common/Panel';
import Typography from '../common/Typography';

const TRANSLATIONS = { de, en, es, fr, zh };
const FIELD_NAMES = { single: ['date'], range: ['startDate', 'endDate'] };
const FIRST_YEAR = 2012;
const SUNDAY_FIRST_REGION_PATTERN = /-(BR|CA|HK|IL|IN|JP|KR|MX|TW|US|ZA)\b/;

/**
 * Chooses past dates from a calendar or by typing. The other props and the argument of
 * `onConfirm` are `date` when `mode` is 'single', and `startDate` and `endDate` for 'range'.
 */
export default function CalendarModal({
  mode,
  onConfirm,
  onDismiss,
  ...initialDates
}) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [dates, setDates] = useState(initialDates);
  const [errors, setErrors] = useState({});
  const locale = selectLanguageTag(useRuntime().device.locale.languageTags);
  registerTranslation(locale, TRANSLATIONS[i18n.language]);
  const today = new Date();
  const sharedProps = {
    locale,
    startYear: FIRST_YEAR,
    endYear: today.getFullYear(),
    validRange: { endDate: today },
  };

  function selectDates(selectedDates) {
    setDates(selectedDates);
    setErrors({});
  }

  // The library's 'single' mode has month controls under 44 points, which no prop
  // resizes. Its 'multiple' mode scrolls vertically without them, like 'range'.
  const selectionProps =
    mode === 'range'
      ? { mode, ...dates, onChange: selectDates }
      : {
          mode: 'multiple',
          dates: dates.date ? [dates.date] : [],
          onChange: ({ datePressed }) => selectDates({ date: datePressed }),
        };

  function confirmDates() {
    const { startDate, endDate } = dates;
    // Typed dates can be in reverse order.
    onConfirm(
      startDate > endDate ? { startDate: endDate, endDate: startDate } : dates,
    );
  }

  return (
    <ModalWindow label={t('history.dates.calendar')} onDismiss={onDismiss}>
      <SafeAreaView
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <Panel style={styles.dialog}>
          {/* Above the fields, where the keyboard cannot cover them. */}
          <View style={styles.row}>
            <ActionButton
              mode="text"
              label={t('common.cancel')}
              onPress={onDismiss}
            />
            <ActionButton
              label={t('history.dates.apply')}
              disabled={Object.values(errors).some(Boolean)}
              onPress={confirmDates}
            />
          </View>
          <View style={styles.row}>
            {FIELD_NAMES[mode].map(name => (
              <View key={name} style={styles.field}>
                <Typography variant="caption" color="muted">
                  {t(`history.dates.fields.${name}`)}
                </Typography>
                <DatePickerInput
                  {...sharedProps}
                  mode="outlined"
                  maxFontSizeMultiplier={1.2}
                  inputMode="start"
                  aria-label={t(`history.dates.fields.${name}`)}

                  withModal={false}
                  value={dates[name]}
                  style={{ backgroundColor: colors.card }}
                  outlineStyle={styles.outline}
                  onChange={date => setDates({ ...dates, [name]: date })}
                  onValidationError={error =>
                    setErrors({ ...errors, [name]: error })
                  }
                  hideValidationErrors={!errors[name]}
                />
              </View>
            ))}
          </View>
          {/* Calendar measures itself only once, so a resize remounts it. */}
          <Calendar
            key={width}
            {...sharedProps}
            {...selectionProps}
            startWeekOnMonday={!SUNDAY_FIRST_REGION_PATTERN.test(locale)}
          />
        </Panel>
      </SafeAreaView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flex: 1,
    gap: 8,
    width: '100%',
    maxWidth: 400,
    maxHeight: 600,
    paddingHorizontal: 0,
    borderRadius: 24,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 16,
  },
  field: { flex: 1, gap: 8 },
  outline: { borderRadius: 12 },
});
