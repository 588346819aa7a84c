import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** `text` once typing pauses. An empty `text` applies at once, so a cleared search never keeps its old results. */
export function useDebouncedValue(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  if (text === '' && debouncedText !== '') setDebouncedText('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
