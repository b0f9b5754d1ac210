/** Every prop is a closed set of words, so an amount, a note or a name cannot be passed. */
export type DiagnosticEvents = {
  crash: { during: 'render' | 'task' };
  storageFault: { reason: 'unreadable' | 'damaged' | 'newer' | 'unconfirmed' | 'writeFailed' };
  recorded: { via: 'sheet' | 'repeat' };
  backup: { step: 'exported' | 'imported' | 'refused' };
  purchase: { outcome: 'purchased' | 'cancelled' | 'pending' | 'error' };
};

export type Diagnostics = {
  track<Name extends keyof DiagnosticEvents>(name: Name, props: DiagnosticEvents[Name]): void;
};

const KEPT_EVENTS = 100;

/** Holds the latest events in memory and sends nothing. */
export function localDiagnostics() {
  const events: { name: string; props: object }[] = [];
  const track: Diagnostics['track'] = (name, props) => {
    if (events.push({ name, props }) > KEPT_EVENTS) events.shift();
  };
  return { events, track };
}
