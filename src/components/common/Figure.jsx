import { memo, Fragment } from 'react';
import useFormatter from '../../hooks/useFormatter';
import { NO_BREAK_SPACE } from '../../i18n/createFormatter';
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

  // A duration wraps between its parts. A single part has no other line break opportunity.
  const unitSeparator = parts.length > 1 ? NO_BREAK_SPACE : ' ';

  const renderCaption = (separator, text) =>
    text ? (
      <Typography variant="caption" color="muted">
        {separator + text}
      </Typography>
    ) : null;

  return (
    <Typography variant={variant} {...typographyProps}>
      {parts.map((part, index) => (
        <Fragment key={part.unit}>
          {index === 0 ? part.value : ` ${part.value}`}
          {renderCaption(unitSeparator, part.unit)}
        </Fragment>
      ))}
      {renderCaption(' ', suffix)}
    </Typography>
  );
}

export default memo(Figure);
