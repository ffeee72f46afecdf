import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/metrics';
import useConnection from '../../hooks/useConnection';
import useSession from '../../hooks/useSession';
import Pill from '../common/Pill';
import Typography from '../common/Typography';

function selectHintKey({ access, error }, isOffline) {
  if (access === 'readOnly') {
    return 'details.cost.readOnly';
  }
  if (isOffline) {
    return 'details.cost.offline';
  }
  return error ? 'details.cost.probeFailed' : null;
}

/** The ways to change a cost that this server offers. `chargeCost` comes from useChargeCost. */
export default function CostActions({ chargeCost, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { server } = useSession();
  const { isOffline } = useConnection();
  const { access, costPageUrl, error, refetch } = chargeCost;
  const openCostPage = useMutation({
    mutationFn: () => Linking.openURL(costPageUrl),
  });
  const hintKey = selectHintKey(chargeCost, isOffline);

  return (
    <View style={styles.actions}>
      {(access === 'writable' || access === 'needsToken') && (
        <Pill
          icon="pencil-outline"
          label={t('details.cost.edit')}
          disabled={isOffline}
          onPress={onEdit}
        />
      )}
      {costPageUrl && access !== 'writable' && (access || error) && (
        <Pill
          role="link"
          icon="open-in-new"
          label={t('details.cost.openPage')}
          disabled={isOffline}
          onPress={() => openCostPage.mutate()}
        />
      )}
      {/* The app cannot tell whether the browser reached the page. */}
      {!openCostPage.isIdle && (
        <Pill
          label={t('details.cost.changeAddress')}
          onPress={() =>
            navigation.navigate('ServerEditor', {
              serverId: server.id,
              focusedField: 'teslaMateUrl',
            })
          }
        />
      )}
      {error && !isOffline && (
        <Pill label={t('details.checkAgain')} onPress={() => refetch()} />
      )}
      {hintKey && (
        <Typography variant="caption" color="muted" style={styles.hint}>
          {t(hintKey)}
        </Typography>
      )}
      {openCostPage.isError && (
        <Typography
          selectable
          role="alert"
          variant="caption"
          color="error"
          style={styles.hint}
        >
          {t('details.cost.openFailed', { url: costPageUrl })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  hint: { flexShrink: 1 },
});
