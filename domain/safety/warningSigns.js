// Finds signs that call for medical care in what an athlete wrote, in any language that we speak.
import { mentions, plainWords } from '../coach/phrases.js';
import { bandOf } from '../health/bloodPressure.js';
import en from './en.js';
import pt from './pt.js';
import { respell } from './spelling.js';
import { typedPressures } from './typedPressure.js';

const USUAL_REACH_WORDS = 8;
const DENIAL_REACH_CHARACTERS = 80;

// What stands right before something denied, as in "I don't have any dizziness or ".
const denialOf = ({ denials, afterDenial }) =>
  new RegExp(`${denials.source} ((\\w+ ){1,3}o[ru] )?(${afterDenial.source} )*$`);

const LANGUAGES = [en, pt].map((language) => ({ ...language, denial: denialOf(language) }));

const endOf = (match) => match.index + match[0].length;

function clauseAround(words, match) {
  const before = words.slice(0, match.index).split(';').pop();
  const after = words.slice(endOf(match)).split(';', 1)[0];
  return { before, after, whole: before + match[0] + after };
}

/** "No chest pain" denies it. "I never had chest pain like this" does not. */
function isDenied(words, match, language) {
  const { before, after } = clauseAround(words, match);
  return (
    language.denial.test(before.slice(-DENIAL_REACH_CHARACTERS)) &&
    !mentions(after, language.untilNow)
  );
}

function isSaidOf(subject, complaint, { words, rule, language }) {
  const [first, second] = [subject, complaint].sort((a, b) => a.index - b.index);
  const between = words.slice(endOf(first), second.index);
  const mostPieces = (rule.reach ?? USUAL_REACH_WORDS) + 2;
  if (between.split(' ', mostPieces + 1).length > mostPieces) return false;
  if (!between.includes(';')) return !subject.isDenied;
  return !mentions(clauseAround(words, complaint).whole, language.otherSubjects);
}

/**
 * A rule holds when something that it `says` is said, near what it is `of` if it names that,
 * and nothing in `unless` is in the message.
 */
function holds(rule, words, language) {
  if (rule.unless && mentions(words, rule.unless)) return false;
  const found = (phrases) =>
    [...words.matchAll(phrases)].map((match) => ({
      ...match,
      isDenied: isDenied(words, match, language),
    }));
  const subjects = rule.of && found(rule.of);
  return found(rule.says).some(
    (complaint) =>
      !complaint.isDenied &&
      (subjects?.some((one) => isSaidOf(one, complaint, { words, rule, language })) ?? true),
  );
}

function signsIn(text, language) {
  const words = respell(plainWords(text), language).replace(language.harmless, '_');
  return Object.keys(language.signs).filter((sign) =>
    language.signs[sign].some((rule) => holds(rule, words, language)),
  );
}

const isStage3 = ({ systolic, diastolic }) => bandOf(systolic, diastolic) === 'stage3';

/** One of chest, fainting, breathing, heartbeat, stroke and pressure; or null. */
export function warningSignIn(text) {
  const [sign] = LANGUAGES.flatMap((language) => signsIn(text, language));
  return sign ?? (typedPressures(text).some(isStage3) ? 'pressure' : null);
}

/** The fixed warning that a message calls for, or null. */
export function warningFor(text, t) {
  const sign = warningSignIn(text);
  return sign && t('warningSigns.text', { sign: t(`warningSigns.${sign}`) });
}
