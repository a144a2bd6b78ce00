import { EXERCISES } from '@passada/domain/strength/exercises';

import { FIGURES } from '../../src/components/strength/figures';
import en from '../../src/data/en/exercises';
import pt from '../../src/data/pt/exercises';

test('every exercise has its words in both languages, and a whole figure', () => {
  for (const exercise of Object.keys(EXERCISES)) {
    for (const { exercises } of [en, pt]) {
      expect(Object.keys(exercises[exercise])).toEqual(['name', 'how', 'easier', 'harder']);
    }
    const joints = FIGURES[exercise].poses.map((pose) => pose.split(' ').length);
    expect(joints).toEqual(EXERCISES[exercise].reps ? [14, 14] : [14]);
  }
});
