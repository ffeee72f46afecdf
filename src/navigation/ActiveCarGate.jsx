import { Fragment } from 'react';
import PanelSkeleton from '../components/common/PanelSkeleton';
import Page from '../components/layout/Page';
import ScrollBody from '../components/layout/ScrollBody';
import useActiveCar from '../hooks/useActiveCar';

/** Lets the screen inside rely on useActiveCar, and resets it when the car changes. */
export default function ActiveCarGate({ children }) {
  const car = useActiveCar();
  if (!car) {
    return (
      <Page>
        <ScrollBody>
          <PanelSkeleton count={3} />
        </ScrollBody>
      </Page>
    );
  }
  return <Fragment key={car.id}>{children}</Fragment>;
}
