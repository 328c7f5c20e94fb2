import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

interface DebouncedText {
  text: string;
  /** Follows `text` once typing pauses. */
  settledText: string;
  changeText: (text: string) => void;
  /** Sets both at once. */
  submitText: (text: string) => void;
}

export function useDebouncedText(): DebouncedText {
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function submitText(newText: string): void {
    setText(newText);
    setSettledText(newText);
  }

  return {
    text,
    settledText,
    changeText: (newText) => (newText === '' ? submitText('') : setText(newText)),
    submitText,
  };
}
