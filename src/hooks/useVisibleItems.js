import { useState } from 'react';

const PAGE_SIZE = 50;

/** Returns the first `initialCount` of `items`. `showMore` adds a page, and is null once all are visible. */
export default function useVisibleItems(items, initialCount = PAGE_SIZE) {
  const [extraCount, setExtraCount] = useState(0);
  const visibleItems = items.slice(0, initialCount + extraCount);
  const showMore = () => setExtraCount(extraCount + PAGE_SIZE);
  return {
    visibleItems,
    showMore: visibleItems.length < items.length ? showMore : null,
  };
}
