import { useMemo, useState } from 'react';
import { fillEmptyMonths } from '../../analytics/monthlyTotals';
import Columns from '../layout/Columns';
import MonthPanel from './MonthPanel';
import MonthlyChart from './MonthlyChart';

/** The monthly bars and the selected month, which starts as the newest one with rows. */
export default function MonthlySection({ months }) {
  const [chosenMonth, setChosenMonth] = useState(null);
  const allMonths = useMemo(
    () => fillEmptyMonths(months, Date.now()),
    [months],
  );
  const monthKeys = allMonths.map(totals => totals.month);
  const index = monthKeys.indexOf(
    monthKeys.includes(chosenMonth) ? chosenMonth : months.at(-1).month,
  );
  const selectMonth = monthIndex => setChosenMonth(monthKeys[monthIndex]);

  return (
    <Columns>
      <MonthlyChart months={allMonths} index={index} onSelect={selectMonth} />
      <MonthPanel months={allMonths} index={index} onSelect={selectMonth} />
    </Columns>
  );
}
