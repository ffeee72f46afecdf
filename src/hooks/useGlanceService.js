import { getGlanceService } from '../services/glance/glanceService';
import useRuntime from './useRuntime';

export default function useGlanceService() {
  return getGlanceService(useRuntime().device);
}
