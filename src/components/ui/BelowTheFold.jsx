// Draws its children just after the rest of the screen, so that what is in sight comes sooner.
import { useDeferredValue } from 'react';

export default function BelowTheFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
