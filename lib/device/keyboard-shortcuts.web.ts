import type * as Phone from './keyboard-shortcuts';

export const listenForKeys: typeof Phone.listenForKeys = (handler) => {
  // Chromium shows a clicked control's ring at the next key, so how it got focus is tracked here.
  let focusCameByTab = false;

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
    }
  }

  window.addEventListener('keydown', onKeyDown, true);
  window.addEventListener('pointerdown', onPointerDown, true);
  return () => {
    window.removeEventListener('keydown', onKeyDown, true);
    window.removeEventListener('pointerdown', onPointerDown, true);
  };
};
