import { StyleSheet } from 'react-native';
import Panel from '../common/Panel';
import FigureGrid from './FigureGrid';

export default function SummaryPanel({ figures, children }) {
  return (
    <Panel style={styles.panel}>
      <FigureGrid figures={figures} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: 8 },
});
