import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NARROW_CONTENT_WIDTH } from '../../config/metrics';
import useFormatter from '../../hooks/useFormatter';
import Typography from '../common/Typography';

/** Says how an insight is calculated and which `range` of dates it covers. */
export default function MethodNote({ text, range }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  return (
    <View style={styles.note}>
      <Typography role="heading" variant="label">
        {t('statistics.method')}
      </Typography>
      <Typography variant="caption" color="muted">
        {text}
      </Typography>
      {range && (
        <Typography variant="caption" color="muted">
          {t('statistics.covers', { dates: formatDateRange(range) })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 4, padding: 4, maxWidth: NARROW_CONTENT_WIDTH },
});
