import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/metrics';
import Glyph from '../common/Glyph';
import GlyphButton from '../common/GlyphButton';
import Panel from '../common/Panel';
import Tappable from '../common/Tappable';
import Typography from '../common/Typography';
import ServerSummary from './ServerSummary';

export default function ServerRow({ server, onPress, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = [
    {
      name: 'edit',
      icon: 'pencil-outline',
      color: colors.primary,
      runAction: onEdit,
    },
    {
      name: 'delete',
      icon: 'trash-can-outline',
      color: colors.error,
      runAction: onDelete,
    },
  ];

  // Hidden from screen readers and the keyboard, which use the row's own buttons.
  function renderSwipeActions(progress, translation, swipeable) {
    return (
      <View aria-hidden style={styles.swipeActions}>
        {actions.map(({ name, icon, color, runAction }) => (
          <Tappable
            key={name}
            tabIndex={-1}
            style={[styles.swipeAction, { backgroundColor: color }]}
            onPress={() => {
              swipeable.close();
              runAction();
            }}
          >
            <Glyph name={icon} color="onPrimary" />
            <Typography
              variant="label"
              color="onPrimary"
              maxFontSizeMultiplier={1.4}
            >
              {t(`common.${name}`)}
            </Typography>
          </Tappable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderSwipeActions}
      containerStyle={styles.swipeable}
    >
      <Panel style={styles.row}>
        <ServerSummary server={server} onPress={onPress} />
        {actions.map(({ name, icon, runAction }) => (
          <GlyphButton
            key={name}
            icon={icon}
            color="muted"
            label={t(`servers.rowActions.${name}`, { name: server.name })}
            onPress={runAction}
          />
        ))}
      </Panel>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: 4,
  },
  // The inset keeps the actions from showing around the corners of a closed row.
  swipeActions: { flexDirection: 'row', gap: 8, padding: 2, paddingLeft: 8 },
  swipeAction: {
    minWidth: 72,
    paddingHorizontal: 8,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
  },
});
