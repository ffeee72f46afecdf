/** Resolves in a later task, so that input and rendering can run in between. */
export default function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
