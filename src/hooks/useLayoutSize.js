import { useMemo, useState } from 'react';

/**
 * Returns `[size, layoutProps]`. `size` is the `{ width, height }` of the view that
 * takes `layoutProps`, or null before it is mounted.
 */
export default function useLayoutSize() {
  const [size, setSize] = useState(null);
  const layoutProps = useMemo(() => {
    function updateSize(width, height) {
      // A view on a hidden screen can measure 0, which must not discard its content.
      if (width > 0) {
        setSize(previous =>
          previous?.width === width && previous.height === height
            ? previous
            : { width, height },
        );
      }
    }
    return {
      // Measures during the commit, so that the first frame has the sized content.
      ref: view => updateSize(view?.offsetWidth, view?.offsetHeight),
      // Rounded like offsetWidth, so that the first event changes nothing.
      onLayout: ({ nativeEvent: { layout } }) =>
        updateSize(Math.round(layout.width), Math.round(layout.height)),
    };
  }, []);
  return [size, layoutProps];
}
