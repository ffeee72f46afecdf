import MapView, { Marker, Polyline } from 'react-native-maps';
import system from './system';

// On Android, mounting a map without an API key or Play services crashes the app.
export default system.hasMapProvider() ? { MapView, Marker, Polyline } : null;
