type NavigateEvent = Event & { navigationType: string; userInitiated: boolean };

/** Stops the browser's own Back before it moves the history, which the router cannot undo. */
export function holdBrowserBack(onAttempt: () => void): () => void {
  const { navigation } = window as { navigation?: EventTarget };
  const listener = (event: Event) => {
    const { navigationType, userInitiated, cancelable } = event as NavigateEvent;
    if (navigationType !== 'traverse' || !userInitiated || !cancelable) return;
    event.preventDefault();
    onAttempt();
  };
  navigation?.addEventListener('navigate', listener);
  return () => navigation?.removeEventListener('navigate', listener);
}
