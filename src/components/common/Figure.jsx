import { memo, Fragment } from 'react';
import useFormatter from '../../hooks/useFormatter';
import Typography from './Typography';

/** A bold number with a muted unit. `value` is in SI; `kind` is a formatter quantity. */
function Figure({
  kind,
  value,
  suffix,
  variant = 'headline',
  ...typographyProps
}) {
  const { splitDuration, splitQuantity } = useFormatter();
  const parts =
    kind === 'duration' && Number.isFinite(value)
      ? splitDuration(value)
      : [splitQuantity(kind, value)];

  const renderUnit = text =>
    text ? (
      <Typography variant="caption" color="muted">{` ${text}`}</Typography>
    ) : null;

  return (
    <Typography variant={variant} {...typographyProps}>
      {parts.map((part, index) => (
        <Fragment key={part.unit}>
          {index === 0 ? part.value : ` ${part.value}`}
          {renderUnit(part.unit)}
        </Fragment>
      ))}
      {renderUnit(suffix)}
    </Typography>
  );
}

export default memo(Figure);
