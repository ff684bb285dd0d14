import type * as Phone from './keyboard-shortcuts';

export const listenForKeys: typeof Phone.listenForKeys = (handler) => {
  // Chromium shows a clicked control's ring at the next key, so how it got focus is tracked here.
  let focusCameByTab = false;
  let takenKey: string | undefined;

  function onPointerDown(): void {
    focusCameByTab = false;
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Tab') focusCameByTab = true;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const target = event.target as Element;
    if (target.closest('input, textarea, select') || document.querySelector('[aria-modal]')) return;
    const onControl = focusCameByTab && target !== document.body;
    if (handler({ key: event.key, timestamp: event.timeStamp, repeat: event.repeat, onControl })) {
      event.preventDefault();
      event.stopPropagation();
      takenKey = event.key;
    }
  }

  // A button that was just tapped would take the release of Space as a click.
  function onKeyUp(event: KeyboardEvent): void {
    if (event.key === takenKey) event.preventDefault();
    takenKey = undefined;
  }

  window.addEventListener('keydown', onKeyDown, true);
  window.addEventListener('keyup', onKeyUp, true);
  window.addEventListener('pointerdown', onPointerDown, true);
  return () => {
    window.removeEventListener('keydown', onKeyDown, true);
    window.removeEventListener('keyup', onKeyUp, true);
    window.removeEventListener('pointerdown', onPointerDown, true);
  };
};
