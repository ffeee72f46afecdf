import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useShareFile from '../../hooks/useShareFile';
import useKnownCars from '../../hooks/useKnownCars';
import { buildBackupFile, listBackupCars } from '../../services/logbook/backup';
import { selectAllLogbooks } from '../../store/slices/logbookSlice';
import { selectServers } from '../../store/slices/serversSlice';
import ActionButton from '../common/ActionButton';
import ErrorNotice from '../common/ErrorNotice';
import Typography from '../common/Typography';
import SettingNote from '../settings/SettingNote';
import SettingsSection from '../settings/SettingsSection';
import BackupTextDialog from './BackupTextDialog';
import RestoreDialog from './RestoreDialog';

export default function BackupSection() {
  const { t } = useTranslation();
  const share = useShareFile();
  const knownCars = useKnownCars();
  const servers = useSelector(selectServers);
  const logbooks = useSelector(selectAllLogbooks);
  const backupCars = listBackupCars({ servers, logbooks, knownCars });
  const [restore, setRestore] = useState({ step: 'idle' });
  const cancelRestore = () => setRestore({ step: 'idle' });

  return (
    <SettingsSection icon="book-open-variant" title={t('logbook.backup.title')}>
      <SettingNote>
        {t(
          backupCars.length > 0
            ? 'logbook.backup.note'
            : 'logbook.backup.empty',
        )}
      </SettingNote>
      <ActionButton
        mode="contained-tonal"
        label={t('logbook.backup.share')}
        disabled={backupCars.length === 0}
        onPress={() => share.mutate(buildBackupFile(backupCars))}
      />
      <ActionButton
        mode="contained-tonal"
        label={t('logbook.backup.restore')}
        onPress={() => setRestore({ step: 'paste' })}
      />
      <ErrorNotice error={share.error} />
      {restore.step === 'paste' && (
        <BackupTextDialog
          onParsed={cars => setRestore({ step: 'confirm', cars })}
          onClose={cancelRestore}
        />
      )}
      {restore.step === 'confirm' && (
        <RestoreDialog
          backupCars={restore.cars}
          knownCars={knownCars}
          onRestored={() => setRestore({ step: 'done' })}
          onClose={cancelRestore}
        />
      )}
      {restore.step === 'done' && (
        <Typography
          role="status"
          aria-live="polite"
          variant="label"
          color="charging"
        >
          {t('logbook.backup.restored')}
        </Typography>
      )}
    </SettingsSection>
  );
}
