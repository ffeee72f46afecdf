import { getTimeZone } from 'react-native-localize';
import MapView, { Marker, Polyline } from 'react-native-maps';
import system from './system';

const MAINLAND_CHINA_TIME_ZONES = ['Asia/Shanghai', 'Asia/Urumqi'];

const maps = {
  MapView,
  Marker,
  Polyline,
  // Street maps of mainland China use GCJ-02. No provider reports its datum, and
  // gcoord's bounding box also covers neighbouring countries, so the time zone decides.
  usesGcj02: () => MAINLAND_CHINA_TIME_ZONES.includes(getTimeZone()),
};

// On Android, mounting a map without an API key or Play services crashes the app.
export default system.hasMapProvider() ? maps : null;
