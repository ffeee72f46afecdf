import { useTranslation } from 'react-i18next';
import useActiveCar from '../../hooks/useActiveCar';
import useConnection from '../../hooks/useConnection';
import useFileExport from '../../hooks/useFileExport';
import useSession from '../../hooks/useSession';
import { getRouteName } from '../../i18n/labels';
import exportGpx from '../../services/export/exportGpx';
import GlyphButton from '../common/GlyphButton';
import Typography from '../common/Typography';
import ExportDialog from './ExportDialog';

export default function GpxExportButton({ drive, thinnedPoints }) {
  const { t } = useTranslation();
  const { client } = useSession();
  const car = useActiveCar();
  const { isOffline } = useConnection();
  const title = getRouteName(t, drive);
  const fileExport = useFileExport(options =>
    exportGpx({
      client,
      car,
      drive,
      title,
      thinnedPoints,
      isOffline,
      ...options,
    }),
  );
  return (
    <>
      <GlyphButton
        icon="share-variant"
        label={t('logbook.export.gpx')}
        onPress={fileExport.startExport}
      />
      <ExportDialog
        title={t('logbook.export.gpxTitle')}
        fileExport={fileExport}
      >
        {fileExport.result?.isComplete === false && (
          <Typography>{t('logbook.export.gpxThinned')}</Typography>
        )}
      </ExportDialog>
    </>
  );
}
