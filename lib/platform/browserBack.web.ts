type NavigateEvent = Event & { navigationType: string; userInitiated: boolean };

const { navigation } = window as { navigation?: EventTarget };
const listeners: EventListener[] = [];

/**
 * Stops the browser's own Back before it moves the history, which the router cannot undo.
 * As with Android's, only the latest to ask hears of it.
 */
export function holdBrowserBack(onAttempt: () => void): () => void {
  const listener = (event: Event) => {
    const { navigationType, userInitiated, cancelable } = event as NavigateEvent;
    if (navigationType !== 'traverse' || !userInitiated || !cancelable) return;
    if (event.defaultPrevented || listeners.at(-1) !== listener) return;
    event.preventDefault();
    onAttempt();
  };
  listeners.push(listener);
  navigation?.addEventListener('navigate', listener);
  return () => {
    listeners.splice(listeners.indexOf(listener), 1);
    navigation?.removeEventListener('navigate', listener);
  };
}
