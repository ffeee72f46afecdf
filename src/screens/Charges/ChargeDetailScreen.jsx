import ChargeDetail from '../../components/charges/ChargeDetail';
import DetailPage from '../../components/details/DetailPage';

export default function ChargeDetailScreen({ route }) {
  const { row } = route.params;
  return (
    <DetailPage>
      <ChargeDetail key={row.startAt} row={row} />
    </DetailPage>
  );
}
