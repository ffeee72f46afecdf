import Columns from '../layout/Columns';
import RuleList from './RuleList';
import TagTotals from './TagTotals';

export default function TagsTab() {
  return (
    <Columns>
      <TagTotals />
      <RuleList />
    </Columns>
  );
}
