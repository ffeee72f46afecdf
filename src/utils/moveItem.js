/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export default function moveItem(items, fromIndex, toIndex) {
  'worklet';
  const movedItems = items.slice();
  const removedItems = movedItems.splice(fromIndex, 1);
  movedItems.splice(toIndex, 0, removedItems[0]);
  return movedItems;
}
