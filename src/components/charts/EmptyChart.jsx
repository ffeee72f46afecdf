import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Typography from '../common/Typography';

export default function EmptyChart() {
  const { t } = useTranslation();
  return (
    <Typography variant="caption" color="muted" style={styles.message}>
      {t('details.chart.empty')}
    </Typography>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center', paddingVertical: 32 },
});
