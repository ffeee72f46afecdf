import useHasPainted from '../../hooks/useHasPainted';

/** Mounts content below the fold one frame later, so that it does not delay what is visible. */
export default function AfterPaint({ children }) {
  return useHasPainted() ? children : null;
}
