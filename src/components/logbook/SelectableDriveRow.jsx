import { useContext } from 'react';
import { DriveSelectionContext } from '../../hooks/useDriveSelection';
import DriveRow from '../drives/DriveRow';

/** A DriveRow that is a checkbox while drives are being selected. A long press starts selecting. */
export default function SelectableDriveRow({ row, ...rowProps }) {
  const { isSelecting, selectedDrives, toggleDrive } = useContext(
    DriveSelectionContext,
  );
  if (!isSelecting) {
    return <DriveRow row={row} onLongPress={toggleDrive} {...rowProps} />;
  }
  const isChecked = selectedDrives.has(row.startAt);
  return (
    <DriveRow
      {...rowProps}
      row={row}
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      isSelected={isChecked}
      onPress={toggleDrive}
      // Without it, releasing the long press that started selecting counts as a press.
      onLongPress={toggleDrive}
    />
  );
}
