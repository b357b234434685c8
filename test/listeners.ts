/** A set of callbacks for a stand-in to fire. */
export function listeners<Args extends unknown[]>() {
  const callbacks = new Set<(...args: Args) => void>();
  return {
    add: (callback: (...args: Args) => void) => {
      callbacks.add(callback);
      return () => void callbacks.delete(callback);
    },
    fire: (...args: Args) => callbacks.forEach(callback => callback(...args)),
  };
}
