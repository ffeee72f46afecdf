import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import useFileExport from '../../hooks/useFileExport';
import useFormatter from '../../hooks/useFormatter';
import useHistory from '../../hooks/useHistory';
import useLogbook from '../../hooks/useLogbook';
import useRuntime from '../../hooks/useRuntime';
import exportCsv from '../../services/export/exportCsv';
import GlyphButton from '../common/GlyphButton';
import Notice from '../common/Notice';
import Typography from '../common/Typography';
import MissingDatesNotice from '../history/MissingDatesNotice';
import ExportDialog from './ExportDialog';

export default function CsvExportButton({ kind, filter }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const history = useHistory();
  const logbook = useLogbook();
  const { isOffline } = useConnection();
  const [languageTag] = useRuntime().device.locale.languageTags;
  const fileExport = useFileExport(options =>
    exportCsv(history, {
      kind,
      filter,
      logbook,
      t,
      formatter,
      languageTag,
      isOffline,
      ...options,
    }),
  );
  const { result } = fileExport;

  return (
    <>
      <GlyphButton
        icon="export-variant"
        label={t('logbook.export.csv')}
        onPress={fileExport.startExport}
      />
      <ExportDialog
        title={t(`logbook.export.${kind}.title`)}
        fileExport={fileExport}
      >
        {result && (
          <>
            <Typography>
              {result.rowCount === 0
                ? t('logbook.export.empty')
                : t(`logbook.export.${kind}.incomplete`, {
                    count: result.rowCount,
                  })}
            </Typography>
            <MissingDatesNotice ranges={result.missingRanges} />
            {result.unreadableCount > 0 && (
              <Notice
                tone="warning"
                title={t(`history.${kind}.unreadable`, {
                  count: result.unreadableCount,
                })}
              />
            )}
          </>
        )}
      </ExportDialog>
    </>
  );
}
