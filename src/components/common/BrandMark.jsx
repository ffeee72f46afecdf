import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

export default function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="24 24 60 60">
      <Path
        fill={colors.onHeader}
        d="M30 40c8-3 15-2.5 22 2v32c-7-4.5-14-5-22-2z M78 40c-8-3-15-2.5-22 2v32c7-4.5 14-5 22-2z"
      />
      <Path
        fill={colors.brandAccent}
        stroke={colors.header}
        strokeWidth={3}
        strokeLinejoin="round"
        d="M60 28 42 58h10l-4 22 18-31H56z"
      />
    </Svg>
  );
}
