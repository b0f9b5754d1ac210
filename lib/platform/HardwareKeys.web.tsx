import { useEffect, useEffectEvent, useRef } from 'react';

import { padKeyFor } from '@/lib/domain/pad';

import type { HardwareKeysProps } from './HardwareKeys';

/** Tab runs round the sheet or dialog, and never reaches the screen behind it. */
function keepFocusInside(sheet: Element | null | undefined, event: KeyboardEvent) {
  const stops = Array.from(
    sheet?.querySelectorAll<HTMLElement>('input, [tabindex="0"]') ?? [],
  ).filter((stop) => !stop.closest('[inert]'));
  if (event.shiftKey) stops.reverse();
  const at = stops.findIndex((stop) => stop === document.activeElement);
  if (at >= 0 && at < stops.length - 1) return;
  event.preventDefault();
  stops[0]?.focus();
}

export function HardwareKeys({ pad, onEscape }: HardwareKeysProps) {
  const start = useRef<HTMLDivElement>(null);
  // After Tab, Enter belongs to the control that was tabbed to.
  const tabbed = useRef(false);

  const handle = useEffectEvent((event: KeyboardEvent) => {
    const { key, target } = event;
    // Safari sends the key that ends a conversion after the conversion, with this code.
    const isConverting = event.isComposing || event.keyCode === 229;
    if (isConverting || event.ctrlKey || event.metaKey || event.altKey) return;
    if (start.current?.closest('[inert]')) return;
    if (key === 'Escape' && !event.repeat) {
      // The sheet under a dialog would be uncovered in time to take this same key.
      event.stopImmediatePropagation();
      return onEscape();
    }
    if (key === 'Tab') {
      tabbed.current = true;
      keepFocusInside(start.current?.closest('[aria-modal]'), event);
    }
    if (!pad || (target instanceof HTMLInputElement && !target.dataset.picked)) return;
    const padKey = key === 'Backspace' ? 'delete' : padKeyFor(key);
    if (padKey) {
      tabbed.current = false;
      pad.onKey(padKey);
    } else if (key === 'Enter' && !tabbed.current) pad.onEnter();
    else return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    const stop = new AbortController();
    const options = { capture: true, signal: stop.signal };
    const opener = document.activeElement as HTMLElement | null;
    start.current?.focus({ preventScroll: true });
    window.addEventListener('keydown', (event) => handle(event), options);
    return () => {
      stop.abort();
      // After the paint, and only if nothing else has taken the focus.
      requestAnimationFrame(() =>
        setTimeout(
          () => document.activeElement === document.body && opener?.focus({ preventScroll: true }),
        ),
      );
    };
  }, []);

  return <div ref={start} tabIndex={-1} style={{ position: 'absolute', outline: 'none' }} />;
}
