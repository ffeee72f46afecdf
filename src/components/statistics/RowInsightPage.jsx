import useInsightRows from '../../hooks/useInsightRows';
import OlderDrivesNotice from './OlderDrivesNotice';
import QueryFallback from '../common/QueryFallback';
import StatisticsPage from './StatisticsPage';

/** The page of an insight over drive rows. `Content` receives the result of readRows as `rows`. */
export default function RowInsightPage({ title, Content }) {
  const rowsQuery = useInsightRows();
  return (
    <StatisticsPage title={title}>
      {rowsQuery.data && !rowsQuery.error ? (
        <>
          <OlderDrivesNotice rowsQuery={rowsQuery} />
          <Content rows={rowsQuery.data} />
        </>
      ) : (
        <QueryFallback query={rowsQuery} />
      )}
    </StatisticsPage>
  );
}
