import { useEffect } from 'react';

/** Keeps the browser from scrolling under a finger that holds a card. */
export function useScrollLock(boardRef, drag) {
  useEffect(() => {
    const board = boardRef.current;
    const listeners = new AbortController();
    const options = { passive: false, signal: listeners.signal };
    const lock = (event) => {
      if (!drag.isActive()) return;
      if (event.cancelable) event.preventDefault();
      // The drag follows pointer events, so React's handling of this one would only cost time.
      event.stopPropagation();
    };
    board.addEventListener('touchmove', lock, options);
    // A touch stays with the element it began on, even once a long column has unmounted that.
    const lockTarget = ({ target }) => target.addEventListener('touchmove', lock, options);
    board.addEventListener('touchstart', lockTarget, { ...options, passive: true });
    return () => listeners.abort();
  }, [boardRef, drag]);
}
