import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Pill from '../common/Pill';
import CurvePickerDialog from './CurvePickerDialog';

/** Chooses or clears `otherCharge`, whose curve is drawn over that of `charge`. */
export default function CurveCompareButton({ charge, otherCharge, onChange }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function selectCharge(selectedCharge) {
    setIsDialogOpen(false);
    onChange(selectedCharge);
  }

  if (otherCharge) {
    return (
      <Pill
        icon="close"
        label={t('logbook.compare.stop')}
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <Pill
        icon="compare-horizontal"
        label={t('logbook.compare.start')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CurvePickerDialog
          charge={charge}
          onSelect={selectCharge}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
