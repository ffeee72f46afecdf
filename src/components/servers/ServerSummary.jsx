import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useFormatter from '../../hooks/useFormatter';
import useNow from '../../hooks/useNow';
import {
  activateServer,
  selectActiveServer,
  selectLastSyncAt,
} from '../../store/slices/serversSlice';
import { MINUTE_MS } from '../../utils/time';
import GlyphBadge from '../common/GlyphBadge';
import Tappable from '../common/Tappable';
import Typography from '../common/Typography';

/** A server's name, host and last sync. Pressing it activates the server. */
export default function ServerSummary({ server, onPress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const now = useNow(MINUTE_MS);
  const isActive = useSelector(selectActiveServer)?.id === server.id;
  const lastSyncAt = useSelector(state => selectLastSyncAt(state, server.id));

  function handlePress() {
    onPress();
    dispatch(activateServer(server.id));
  }

  return (
    <Tappable
      role="radio"
      aria-checked={isActive}
      onPress={handlePress}
      style={styles.summary}
    >
      {isActive ? (
        <GlyphBadge
          name="check"
          size={40}
          background="primary"
          color="onPrimary"
        />
      ) : (
        <GlyphBadge name="server" size={40} />
      )}
      <View style={styles.text}>
        <Typography variant="subtitle">{server.name}</Typography>
        <Typography variant="caption" color="muted" numberOfLines={1}>
          {server.host}
        </Typography>
        <Typography variant="caption" color="muted">
          {lastSyncAt
            ? t('servers.synced', { age: formatter.formatAge(lastSyncAt, now) })
            : t('servers.neverSynced')}
        </Typography>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  text: { flex: 1, gap: 2 },
});
