import { StyleSheet } from 'react-native';
import Typography from '../common/Typography';

/** A tile's value in words: smaller than a Figure, and padded to the same height. */
export default function StateText(typographyProps) {
  return (
    <Typography variant="title" style={styles.text} {...typographyProps} />
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: 2 },
});
