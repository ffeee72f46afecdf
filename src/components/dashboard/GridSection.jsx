import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../config/metrics';
import GridColumn from './GridColumn';
import Tile from './Tile';

/** Renders one section of buildGridSections. */
export default function GridSection({ stacks, status }) {
  const hasTwoRows = stacks.some(stack => stack.rows.length > 1);
  return (
    <View style={[styles.section, hasTwoRows && styles.tallSection]}>
      {stacks.map((stack, stackIndex) => (
        <GridColumn key={stackIndex} span={stack.span}>
          {stack.rows.map((cells, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {cells.map(({ type, span }) => (
                <Tile key={type} type={type} span={span} status={status} />
              ))}
            </View>
          ))}
        </GridColumn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: CARD_GAP },
  tallSection: { minHeight: 308 },
  row: { flexGrow: 1, flexDirection: 'row', gap: CARD_GAP },
});
