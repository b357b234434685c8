import { createStore } from 'zustand/vanilla';

export function createToasts() {
  const state = createStore<{ messages: string[] }>(() => ({ messages: [] }));
  const without = (message: string) =>
    state.getState().messages.filter(other => other !== message);

  return {
    state,
    /** A message that is showing already is not shown twice. */
    show: (message: string) =>
      state.setState({ messages: [...without(message), message] }),
    dismiss: (message: string) =>
      state.setState({ messages: without(message) }),
  };
}
