import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { version } from '../../../package.json';
import useCars from '../../hooks/useCars';
import { UNKNOWN_VALUE } from '../../i18n/createFormatter';
import Typography from '../common/Typography';
import SettingNote from './SettingNote';
import SettingRow from './SettingRow';
import SettingsSection from './SettingsSection';

export default function AboutSection() {
  const { t } = useTranslation();
  const { cars, apiVersion } = useCars();
  const missingVersion = cars ? t('settings.about.notReported') : UNKNOWN_VALUE;

  return (
    <SettingsSection icon="information" title={t('settings.about.title')}>
      <SettingRow label={t('settings.about.appVersion')}>
        <Typography color="muted">{version}</Typography>
      </SettingRow>
      <SettingRow label={t('settings.about.apiVersion')}>
        <Typography color="muted">{apiVersion ?? missingVersion}</Typography>
      </SettingRow>
      <Divider />
      <Typography variant="label">{t('settings.about.privacy')}</Typography>
      <SettingNote>{t('settings.about.privacyServer')}</SettingNote>
      <SettingNote>{t('settings.about.privacyMap')}</SettingNote>
      <SettingNote>{t('settings.about.privacyWatch')}</SettingNote>
      <Divider />
      <SettingNote>{t('common.unofficialNotice')}</SettingNote>
    </SettingsSection>
  );
}
