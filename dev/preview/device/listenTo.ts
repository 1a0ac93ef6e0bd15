/** Adds listener to target for each of eventNames. Returns a function that removes it. */
export function listenTo(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): () => void {
  eventNames.forEach(eventName => target.addEventListener(eventName, listener));
  return () => eventNames.forEach(eventName => target.removeEventListener(eventName, listener));
}
