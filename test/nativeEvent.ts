import { listeners } from './listeners';

/** An event as a native module offers it, for a stand-in to emit. */
export function nativeEvent<Value>() {
  const callbacks = listeners<[Value]>();
  return {
    subscribe: (listener: (value: Value) => unknown) => ({
      remove: callbacks.add(listener),
    }),
    emit: (value: Value) => callbacks.fire(value),
  };
}
