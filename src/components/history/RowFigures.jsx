import { StyleSheet, View } from 'react-native';
import Typography from '../common/Typography';

/** A row's four figures, on one line or, with `isGrid`, in two columns. */
export default function RowFigures({
  leadingFigure,
  figures,
  trailingFigure,
  isGrid,
}) {
  const figureStyle = isGrid ? styles.gridCell : styles.figure;
  return (
    <View style={styles.line}>
      <Typography variant="label" style={figureStyle}>
        {leadingFigure}
      </Typography>
      {figures.map((figure, index) => (
        <Typography
          key={index}
          variant="caption"
          color="muted"
          style={figureStyle}
        >
          {figure}
        </Typography>
      ))}
      <Typography
        variant="caption"
        color="primary"
        style={isGrid ? styles.gridCell : styles.trailingFigure}
      >
        {trailingFigure}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  // Minimum widths line the figures up in columns from row to row.
  figure: { flexGrow: 1, minWidth: '21%' },
  trailingFigure: { flexGrow: 1, minWidth: '26%', textAlign: 'right' },
  gridCell: { minWidth: '48%' },
});
