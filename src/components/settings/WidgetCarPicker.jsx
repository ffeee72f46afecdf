import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useKnownCars from '../../hooks/useKnownCars';
import { getCarName } from '../../i18n/labels';
import { selectServers } from '../../store/slices/serversSlice';
import {
  chooseWidgetCar,
  selectWidgetCar,
} from '../../store/slices/settingsSlice';
import PillGroup from '../common/PillGroup';
import Typography from '../common/Typography';
import SettingRow from './SettingRow';

export default function WidgetCarPicker() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const widgetCar = useSelector(selectWidgetCar);
  const hasSeveralServers = useSelector(selectServers).length > 1;
  const options = useKnownCars();
  const selectedIndex = options.findIndex(
    ({ server, car }) =>
      server.id === widgetCar?.serverId && car.id === widgetCar.id,
  );

  function getOptionLabel({ server, car }) {
    const carName = getCarName(t, car);
    return hasSeveralServers
      ? t('settings.widgets.carOnServer', { carName, serverName: server.name })
      : carName;
  }

  function selectOption(index) {
    const { server, car } = options[index];
    dispatch(chooseWidgetCar({ serverId: server.id, car }));
  }

  return (
    <SettingRow label={t('settings.widgets.car')}>
      {options.length === 0 ? (
        <Typography color="muted">{t('settings.widgets.noCar')}</Typography>
      ) : (
        <PillGroup
          label={t('settings.widgets.car')}
          options={options.map((option, index) => ({
            value: index,
            label: getOptionLabel(option),
          }))}
          value={selectedIndex}
          onChange={selectOption}
        />
      )}
    </SettingRow>
  );
}
