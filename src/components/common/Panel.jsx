import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/metrics';
import Tappable from './Tappable';

/** The app's card. With `onPress` it is a button. */
export default function Panel({ style, ...viewProps }) {
  const { colors, cardShadow } = useTheme();
  const Container = viewProps.onPress ? Tappable : View;
  return (
    <Container
      style={[
        styles.panel,
        { backgroundColor: colors.card, boxShadow: cardShadow },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CARD_RADIUS, padding: 16 },
});
