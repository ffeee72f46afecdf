import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { quarantineOwnerData } from '../../services/storage/ownerData';
import ActionButton from '../common/ActionButton';
import Typography from '../common/Typography';
import FailurePage from '../layout/FailurePage';

export default function StartupFailure({ error, storage, onRetry, onError }) {
  const { t } = useTranslation();
  const damagedNames =
    error.kind === 'ownerDataDamaged' ? error.details.names : [];
  const names = damagedNames
    .map(name => t(`errors.ownerDataDamaged.slices.${name}`))
    .join('; ');

  return (
    <FailurePage error={error} onRetry={onRetry}>
      {damagedNames.length > 0 && (
        <>
          <ActionButton
            mode="contained-tonal"
            label={t('errors.ownerDataDamaged.setAside')}
            onPress={() =>
              quarantineOwnerData(storage, damagedNames).then(onRetry, onError)
            }
          />
          <Typography variant="caption" color="muted" style={styles.names}>
            {t('errors.ownerDataDamaged.affected', { names })}
          </Typography>
        </>
      )}
    </FailurePage>
  );
}

const styles = StyleSheet.create({
  names: { textAlign: 'center' },
});
