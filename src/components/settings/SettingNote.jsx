import useAnnouncement from '../../hooks/useAnnouncement';
import Typography from '../common/Typography';

/** Explains a setting, or with `isError` why it did not change. */
export default function SettingNote({ isError = false, children }) {
  useAnnouncement(isError && children);
  return (
    <Typography
      role={isError ? 'alert' : undefined}
      variant="caption"
      color={isError ? 'error' : 'muted'}
    >
      {children}
    </Typography>
  );
}
