import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';
import PanelSkeleton from '../components/common/PanelSkeleton';
import Page from '../components/layout/Page';
import ScrollBody from '../components/layout/ScrollBody';
import useActiveCar from '../hooks/useActiveCar';

/**
 * Lets the screen inside rely on useActiveCar. When that car leaves the server the
 * screen closes, because its params hold the car's rows.
 */
export default function ActiveCarGate({ children }) {
  const car = useActiveCar();
  const navigation = useNavigation();
  const [openedCarId] = useState(car?.id);
  const hasCarChanged = !car || car.id !== openedCarId;

  useFocusEffect(
    useCallback(() => {
      if (hasCarChanged) {
        navigation.dispatch(StackActions.popToTop());
      }
    }, [hasCarChanged, navigation]),
  );

  if (hasCarChanged) {
    return (
      <Page title="">
        <ScrollBody>
          <PanelSkeleton count={3} />
        </ScrollBody>
      </Page>
    );
  }
  return children;
}
