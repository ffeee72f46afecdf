import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import useGlanceService from '../../hooks/useGlanceService';
import useLiveActivityToggle from '../../hooks/useLiveActivityToggle';
import useObservable from '../../hooks/useObservable';
import {
  selectSettings,
  selectWidgetServer,
} from '../../store/slices/settingsSlice';
import ErrorNotice from '../common/ErrorNotice';
import SettingNote from './SettingNote';
import SettingsSection from './SettingsSection';
import SwitchRow from './SwitchRow';
import WidgetCarPicker from './WidgetCarPicker';

const ACTIVITY_NOTE_KEY =
  Platform.OS === 'android'
    ? 'settings.widgets.activityNoteAndroid'
    : 'settings.widgets.activityNote';

export default function WidgetSection() {
  const { t } = useTranslation();
  const { liveActivity } = useSelector(selectSettings);
  const server = useSelector(selectWidgetServer);
  const service = useGlanceService();
  const { readError, syncError } = useObservable(service.state);
  const toggle = useLiveActivityToggle();

  return (
    <SettingsSection icon="widgets" title={t('settings.widgets.title')}>
      <WidgetCarPicker />
      <ErrorNotice
        error={readError}
        host={server?.host}
        onRetry={service.refreshStatus}
      />
      {syncError && (
        <SettingNote isError>{t('settings.widgets.syncFailed')}</SettingNote>
      )}
      <SettingNote>{t('settings.widgets.carNote')}</SettingNote>
      <SwitchRow
        label={t('settings.widgets.activity')}
        value={liveActivity}
        onChange={toggle.mutate}
      />
      {(toggle.data === 'denied' || toggle.isError) && (
        <SettingNote isError>
          {t('settings.widgets.activityDenied')}
        </SettingNote>
      )}
      <SettingNote>{t(ACTIVITY_NOTE_KEY)}</SettingNote>
    </SettingsSection>
  );
}
