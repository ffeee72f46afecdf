import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is a key of the theme's colours, or a colour value. */
function Glyph({ name, size = 20, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
    />
  );
}

export default memo(Glyph);
