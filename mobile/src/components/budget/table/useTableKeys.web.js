import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

// By the key's place too, as a Russian layout has «я» there.
const isUndo = ({ key, code, ctrlKey, metaKey, shiftKey, altKey }) =>
  (ctrlKey || metaKey) &&
  !shiftKey &&
  !altKey &&
  (/^[a-z]$/i.test(key) ? /z/i.test(key) : code === 'KeyZ');

// A spreadsheet ends even one copied cell with a line break.
const holdsCells = (text) => /[\t\n]/.test(text.trim());

/** Ctrl+Z, and a paste of several cells, anywhere on the page but in a sheet or another field. */
export function useTableKeys(table, { onUndo, onPasteRows }) {
  const isFocused = useIsFocused();

  const handle = useEffectEvent((event) => {
    const { target, type } = event;
    if (document.querySelector('[aria-modal="true"]')) return;
    if (target.matches('input, textarea') && !table.current.contains(target)) return;
    const text = event.clipboardData?.getData('text/plain');
    const act = type === 'paste' ? holdsCells(text) && onPasteRows : isUndo(event) && onUndo;
    if (!act) return;
    event.preventDefault();
    act(text);
  });

  useEffect(() => {
    if (!isFocused) return;
    const listening = new AbortController();
    // On the way down, because a TextInput stops its keys from going up.
    const options = { capture: true, signal: listening.signal };
    for (const type of ['keydown', 'paste'])
      document.addEventListener(type, (event) => handle(event), options);
    return () => listening.abort();
  }, [isFocused]);
}
