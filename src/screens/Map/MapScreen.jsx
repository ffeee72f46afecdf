import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import OfflineBadge from '../../components/common/OfflineBadge';
import Page from '../../components/layout/Page';
import MapCanvas from '../../components/map/MapCanvas';

export default function MapScreen({ route }) {
  const { title, routes, markers } = route.params;
  return (
    <Page title={title} actions={<OfflineBadge />} maxWidth="100%">
      <SafeAreaView edges={['bottom']} style={styles.body}>
        <MapCanvas
          isInteractive
          title={title}
          routes={routes}
          markers={markers}
          style={styles.map}
        />
      </SafeAreaView>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: 8, paddingBottom: 8 },
  map: { flex: 1 },
});
