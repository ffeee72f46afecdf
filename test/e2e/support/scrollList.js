/** Scrolls the tallest visible scroll view to its current end. */
function scrollListToEnd(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      element =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto',
    );
    const [list] = scrollViews.sort(
      (first, second) => second.scrollHeight - first.scrollHeight,
    );
    list.scrollTop = list.scrollHeight;
  });
}

module.exports = { scrollListToEnd };
