import { useDispatch, useSelector } from 'react-redux';
import {
  selectChartChoice,
  setChartChoice,
} from '../store/slices/statisticsSlice';

/** Like useState, for the saved Statistics choice called `name`. */
export default function useChartChoice(name) {
  const dispatch = useDispatch();
  const choice = useSelector(state => selectChartChoice(state, name));
  return [choice, value => dispatch(setChartChoice({ name, value }))];
}
