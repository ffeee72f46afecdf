import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PricesTab from '../../components/logbook/PricesTab';
import TabBar from '../../components/logbook/TabBar';
import TagsTab from '../../components/logbook/TagsTab';
import TimelineTab from '../../components/logbook/TimelineTab';
import TripsTab from '../../components/logbook/TripsTab';
import StatisticsPage from '../../components/statistics/StatisticsPage';

const TABS = [
  { name: 'timeline', icon: 'timeline-clock-outline', Content: TimelineTab },
  { name: 'trips', icon: 'map-marker-path', Content: TripsTab },
  { name: 'tags', icon: 'tag-outline', Content: TagsTab },
  { name: 'prices', icon: 'cash', Content: PricesTab },
];

export default function LogbookScreen() {
  const { t } = useTranslation();
  const [activeTab, setActiveTab] = useState(TABS[0]);
  return (
    <StatisticsPage title={t('logbook.title')}>
      <TabBar tabs={TABS} activeTab={activeTab} onSelect={setActiveTab} />
      <activeTab.Content />
    </StatisticsPage>
  );
}
