// Mends the slips that people make when they type a word in a hurry.

const withoutRepeats = (word) => word.replace(/(.)\1+/g, '$1');

/** One letter added, dropped, wrong or swapped with its neighbour. */
function isOneSlipFrom(typed, word) {
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at += 1;
  // Short words that differ in their first letter are mostly other words: peito, feito, jeito.
  if (at === 0 && word.length < 7 && typed[0] !== word[1]) return false;
  const [mine, right] = [typed.slice(at), word.slice(at)];
  return (
    mine.slice(1) === right ||
    mine === right.slice(1) ||
    mine.slice(1) === right.slice(1) ||
    mine[1] + mine[0] + mine.slice(2) === right
  );
}

/** `otherWords` are real words that are one slip from a keyword, and stay as they are. */
export const respell = (words, { keywords, otherWords }) =>
  words.replace(/[a-z]{3,}/g, (typed) => {
    if (keywords.includes(typed) || otherWords.includes(typed)) return typed;
    const short = withoutRepeats(typed);
    const meant = keywords.find(
      (word) => withoutRepeats(word) === short || (word.length > 3 && isOneSlipFrom(typed, word)),
    );
    return meant ?? typed;
  });

export const wordList = (text) => text.trim().split(/\s+/);
