import useFormatter from '../../hooks/useFormatter';
import Typography from './Typography';

/** A bold number with a quiet unit. `value` is in SI; `kind` is a formatter quantity. */
export default function Figure({
  kind,
  value,
  suffix,
  variant = 'headline',
  ...typographyProps
}) {
  const quantity = useFormatter().splitQuantity(kind, value);
  const unitText = [quantity.unit, suffix].filter(Boolean).join(' ');
  return (
    <Typography variant={variant} {...typographyProps}>
      {quantity.value}
      {unitText !== '' && (
        <Typography
          variant="caption"
          color="muted"
        >{` ${unitText}`}</Typography>
      )}
    </Typography>
  );
}
