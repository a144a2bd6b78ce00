// Figures are read aloud as people say them.
import { speakable } from '@passada/domain/coach/speakable';
import { textFor } from '@passada/domain/text';

test.each([
  ['en', '7.21 km in 40:12', '7.21 kilometres in 40 minutes and 12 seconds'],
  ['en', 'at 5:35 /km.', 'at 5 minutes and 35 seconds per kilometre.'],
  ['en', '1.00 mi at 9:00 /mi', 'one mile at 9 minutes per mile'],
  ['en', '1:05:09', 'one hour, 5 minutes and 9 seconds'],
  ['en', 'Z2 is 134–147 bpm', 'Zone 2 is 134 to 147 beats a minute'],
  [
    'en',
    '28.4 km/h, 1,000 m and 2,100 kcal',
    '28.4 kilometres an hour, 1,000 metres and 2,100 calories',
  ],
  ['en', '185/112 mmHg', '185 over 112'],
  ['pt', '7,21 km a 5:35 /km', '7,21 quilômetros a 5 minutos e 35 segundos por quilômetro'],
  ['pt', '1 h 24 min, 170 ppm', 'uma hora 24 minutos, 170 passos por minuto'],
  ['pt', '3 sábados e 2 médias', '3 sábados e 2 médias'],
])('%s: %s', (language, text, spoken) => {
  expect(speakable(text, textFor(language))).toBe(spoken);
});
