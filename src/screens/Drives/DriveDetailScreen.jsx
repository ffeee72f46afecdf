import DriveDetail from '../../components/drives/DriveDetail';
import DetailPage from '../../components/details/DetailPage';

export default function DriveDetailScreen({ route }) {
  const { row } = route.params;
  return (
    <DetailPage>
      <DriveDetail key={row.startAt} row={row} />
    </DetailPage>
  );
}
