import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AUTH_METHODS } from '../../api/authHeaders';
import {
  findAddressError,
  parseTypedUrl,
} from '../../services/servers/serverAddress';
import {
  CREDENTIAL_FIELDS,
  canKeepSecret,
} from '../../services/servers/serverForm';
import FormField from '../common/FormField';
import Panel from '../common/Panel';
import PillGroup from '../common/PillGroup';
import Typography from '../common/Typography';

const SERVER_KINDS = ['selfHosted', 'hosted'];

const isLanHttp = url =>
  !findAddressError(url) && parseTypedUrl(url).protocol === 'http:';

export default function ServerFields({ form, saved }) {
  const { t } = useTranslation();
  const { control } = form;
  const values = useWatch({ control });
  const keepSecretHint = canKeepSecret(values, saved)
    ? t('servers.hints.keepSecret')
    : undefined;

  function renderChoice(name, choices) {
    return (
      <PillGroup
        label={t(`servers.fields.${name}`)}
        options={choices.map(value => ({
          value,
          label: t(`servers.${name}.${value}`),
        }))}
        value={values[name]}
        onChange={value => form.setValue(name, value, { shouldDirty: true })}
      />
    );
  }

  function renderCredentialField(name) {
    return name === 'secret' ? (
      <FormField
        key={name}
        control={control}
        name={name}
        label={t(`servers.secret.${values.authMethod}`)}
        hint={keepSecretHint}
        isSecret
      />
    ) : (
      <FormField
        key={name}
        control={control}
        name={name}
        label={t(`servers.fields.${name}`)}
      />
    );
  }

  return (
    <>
      <Panel style={styles.section}>
        {renderChoice('kind', SERVER_KINDS)}
        <FormField
          control={control}
          name="name"
          label={t('servers.fields.name')}
          autoCapitalize="words"
        />
        {values.kind === 'hosted' && (
          <>
            <FormField
              control={control}
              name="instance"
              label={t('servers.fields.instance')}
              hint={t('servers.hints.instance')}
              inputMode="url"
            />
            <FormField
              control={control}
              name="secret"
              label={t('servers.secret.hosted')}
              hint={keepSecretHint ?? t('servers.hints.hostedToken')}
              isSecret
            />
          </>
        )}
        {values.kind === 'selfHosted' && (
          <>
            <FormField
              control={control}
              name="url"
              label={t('servers.fields.url')}
              hint={t('servers.hints.url')}
              inputMode="url"
            />
            {isLanHttp(values.url) && (
              <Typography
                role="status"
                variant="caption"
                color="warning"
                style={styles.warning}
              >
                {t('servers.hints.plainHttp')}
              </Typography>
            )}
          </>
        )}
      </Panel>
      {values.kind === 'selfHosted' && (
        <Panel style={styles.section}>
          <Typography variant="subtitle">
            {t('servers.fields.authMethod')}
          </Typography>
          {renderChoice('authMethod', AUTH_METHODS)}
          <Typography variant="caption" color="muted">
            {t(`servers.authHints.${values.authMethod}`)}
          </Typography>
          {CREDENTIAL_FIELDS[values.authMethod].map(renderCredentialField)}
        </Panel>
      )}
      <Panel>
        <FormField
          control={control}
          name="teslaMateUrl"
          label={t('servers.fields.teslaMateUrl')}
          hint={t('servers.hints.teslaMateUrl')}
          inputMode="url"
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  warning: { paddingHorizontal: 4 },
});
