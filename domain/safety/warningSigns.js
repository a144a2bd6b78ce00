// Finds signs that call for medical care in what an athlete wrote, in any language that we speak.
import { mentions, plainWords } from '../coach/phrases.js';
import { bandOf } from '../health/bloodPressure.js';
import en from './en.js';
import pt from './pt.js';
import { respell } from './spelling.js';
import { typedPressures } from './typedPressure.js';

const USUAL_REACH_WORDS = 8;

/** Where each mention starts and ends, counted in words. */
function placesOf(phrases, words) {
  const wordsUpTo = (index) => words.slice(0, index).split(' ').length;
  return [...words.matchAll(phrases)].map(({ 0: text, index }) => ({
    from: wordsUpTo(index) - 1,
    to: wordsUpTo(index + text.length),
  }));
}

/** A rule holds when something that it `says` is said, near what it is `of` if it names that. */
function holds({ says, of, reach = USUAL_REACH_WORDS }, words) {
  if (!of) return mentions(words, says);
  const subjects = placesOf(of, words);
  return placesOf(says, words).some(({ from, to }) =>
    subjects.some((subject) => Math.max(from - subject.to, subject.from - to) <= reach),
  );
}

/**
 * A look-alike, such as "chest strap", sets aside its own words. So does a symptom that is denied
 * or explained, but only if nothing else in the message casts doubt on that.
 */
function signsIn(text, language) {
  const meant = respell(plainWords(text), language).replace(language.lookAlikes, '_');
  const undenied = meant.replace(language.denials, '_');
  const words = mentions(undenied, language.doubts) ? meant : undenied;
  return Object.keys(language.signs).filter((sign) =>
    language.signs[sign].some((rule) => holds(rule, words)),
  );
}

const isStage3 = ({ systolic, diastolic }) => bandOf(systolic, diastolic) === 'stage3';

/** One of chest, fainting, breathing, heartbeat, stroke and pressure; or null. */
export function warningSignIn(text) {
  const [sign] = [en, pt].flatMap((language) => signsIn(text, language));
  return sign ?? (typedPressures(text).some(isStage3) ? 'pressure' : null);
}

/** The fixed warning that a message calls for, or null. */
export function warningFor(text, t) {
  const sign = warningSignIn(text);
  return sign && t('warningSigns.text', { sign: t(`warningSigns.${sign}`) });
}
