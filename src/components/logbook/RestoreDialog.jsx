import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getCarName } from '../../i18n/labels';
import { suggestRestoreTarget } from '../../services/logbook/backup';
import { countEntries } from '../../services/logbook/carLogbook';
import { restoreLogbook } from '../../store/slices/logbookSlice';
import PillGroup from '../common/PillGroup';
import PromptDialog from '../common/PromptDialog';
import Typography from '../common/Typography';

const getTargetKey = target =>
  target ? `${target.server.id}/${target.car.id}` : 'skip';

/** Asks which of `knownCars` receives each of `backupCars`, then merges their entries. */
export default function RestoreDialog({
  backupCars,
  knownCars,
  onRestored,
  onClose,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [targets, setTargets] = useState(() =>
    backupCars.map(backupCar =>
      suggestRestoreTarget(backupCar, knownCars, backupCars.length),
    ),
  );
  const options = [...knownCars, null].map(target => ({
    value: getTargetKey(target),
    label: target
      ? `${getCarName(t, target.car)} · ${target.server.name}`
      : t('logbook.backup.skip'),
  }));

  function selectTarget(backupIndex, key) {
    const selectedTarget = knownCars.find(
      target => getTargetKey(target) === key,
    );
    setTargets(
      targets.map((target, index) =>
        index === backupIndex ? selectedTarget : target,
      ),
    );
  }

  function restoreBackup() {
    targets.forEach((target, index) => {
      if (target) {
        dispatch(
          restoreLogbook({
            serverId: target.server.id,
            carId: target.car.id,
            restoredLogbook: backupCars[index].logbook,
          }),
        );
      }
    });
    onRestored();
  }

  return (
    <PromptDialog
      title={t('logbook.backup.restore')}
      message={t(
        knownCars.length > 0
          ? 'logbook.backup.mergeAdvice'
          : 'logbook.backup.noCars',
      )}
      confirmLabel={t('logbook.backup.confirm')}
      isConfirmDisabled={!targets.some(Boolean)}
      onConfirm={restoreBackup}
      onDismiss={onClose}
    >
      {backupCars.map(({ serverName, carId, carName, logbook }, index) => {
        const label = t('logbook.backup.target', {
          count: countEntries(logbook),
          car: getCarName(t, { id: carId, name: carName }),
          server: serverName,
        });
        return (
          <View key={index}>
            <Typography variant="label">{label}</Typography>
            <PillGroup
              label={label}
              options={options}
              value={getTargetKey(targets[index])}
              onChange={key => selectTarget(index, key)}
            />
          </View>
        );
      })}
    </PromptDialog>
  );
}
