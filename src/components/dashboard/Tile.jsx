import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import GridColumn from './GridColumn';
import { TILES } from './tileTable';

function Tile({ type, span, status }) {
  const { t } = useTranslation();
  const { Component, icon } = TILES[type];
  const title = t(`dashboard.tiles.${type}`);
  return (
    <GridColumn role="group" aria-label={title} testID="tile" span={span}>
      <Component icon={icon} title={title} status={status} />
    </GridColumn>
  );
}

export default memo(Tile);
