// Keeps language, units and theme the same on the account and on each phone. Whichever side has
// changed since the two last agreed holds the later choice.
import { usePreferences } from '../stores/preferences';
import { textOf } from './text';

const NAMES = ['language', 'units', 'theme'];

const choicesOf = (source, names = NAMES) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));

const differences = (a, b) => NAMES.filter((name) => a[name] !== b[name]);

function onThisPhone() {
  const preferences = usePreferences.getState();
  return choicesOf({ ...preferences, language: textOf(preferences).language });
}

function adopt(me, names) {
  usePreferences.setState({ ...choicesOf(me, names), agreed: choicesOf(me) });
}

/** At sign-in. A new account has only the language that it signed in with to bring. */
export function startPreferences(me) {
  const isChosen = (name) => me.profile !== null || name === 'language';
  adopt(me, differences(me, onThisPhone()).filter(isChosen));
}

/** Takes what was chosen on another phone, and gives what was chosen here, or null. */
export function reconcilePreferences(me) {
  const { agreed } = usePreferences.getState();
  const here = onThisPhone();
  const unsent = differences(here, agreed ?? me).filter((name) => here[name] !== me[name]);
  if (agreed === null || differences(agreed, me).length > 0) {
    adopt(
      me,
      differences(here, me).filter((name) => !unsent.includes(name)),
    );
  }
  return unsent.length > 0 ? choicesOf(here, unsent) : null;
}

export const markPreferencesSent = (choices) =>
  usePreferences.setState(({ agreed }) => ({ agreed: { ...agreed, ...choices } }));
