import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `{ width, height }`, or null before the first layout. */
export default function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(event => {
    const { width, height } = event.nativeEvent.layout;
    // A view on a hidden screen can measure 0, which must not discard its content.
    setSize(previous =>
      width === 0 || (previous?.width === width && previous.height === height)
        ? previous
        : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
