// True for a moment after `value` changes, so that a double tap can't land on what took its place.
import { useEffect, useState } from 'react';

const MOMENT_MS = 700;

export function useHasJustChanged(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), MOMENT_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== value;
}
