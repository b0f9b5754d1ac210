import { useEffect, useEffectEvent, useRef } from 'react';

import type { PadKey } from '@/lib/domain/money';

import type { HardwareKeysProps } from './HardwareKeys';

export function HardwareKeys({ pad, onEscape }: HardwareKeysProps) {
  const start = useRef<HTMLDivElement>(null);
  // After Tab, Enter belongs to the control that was tabbed to.
  const tabbed = useRef(false);

  const handle = useEffectEvent((event: KeyboardEvent) => {
    const { key, target } = event;
    if (event.isComposing || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelectorAll('[aria-modal]').length > 1) return;
    if (key === 'Tab') tabbed.current = true;
    if (!pad || target instanceof HTMLInputElement) return;
    if (key === 'Backspace' || /^\d$/.test(key)) {
      tabbed.current = false;
      pad.onKey(key === 'Backspace' ? 'delete' : (key as PadKey));
    } else if (key === 'Enter' && !tabbed.current) pad.onEnter();
    else return;
    event.preventDefault();
    event.stopPropagation();
  });

  // On release, as dialogs close then: one that this press opened would shut at once.
  const handleRelease = useEffectEvent(({ key }: KeyboardEvent) => {
    if (key === 'Escape' && document.querySelectorAll('[aria-modal]').length === 1) onEscape();
  });

  useEffect(() => {
    const stop = new AbortController();
    const options = { capture: true, signal: stop.signal };
    start.current?.focus({ preventScroll: true });
    window.addEventListener('keydown', (event) => handle(event), options);
    window.addEventListener('keyup', (event) => handleRelease(event), options);
    return () => stop.abort();
  }, []);

  return <div ref={start} tabIndex={-1} style={{ outline: 'none' }} />;
}
