import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../config/metrics';
import useThemeStyles from '../../hooks/useThemeStyles';
import Tappable from './Tappable';

/** The app's card. With `onPress` it is a button. */
export default function Panel({ style, ...viewProps }) {
  const { background, shadow } = useThemeStyles();
  const Container = viewProps.onPress ? Tappable : View;
  return (
    <Container
      style={[styles.panel, background.card, shadow, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CARD_RADIUS, padding: 16 },
});
