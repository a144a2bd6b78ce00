// The words by which files name a sport: in English and Portuguese, and the commonest of other
// languages. Each is a pattern for a whole word, in lower case and without accents.

const anyOf = (words) => new RegExp(`\\b(${words.trim().split(/\s+/).join('|')})\\b`);

/** The likelier meaning comes first: a ski run is no run, and a horse ride no ride. */
export const SPORT_WORDS = {
  other: anyOf(`
    ski(s|ing|fahren|tour\\w*|lauf)? \\w*skiing esqui \\w*langlauf snow(board|sho|mobil)\\w*
    \\w*skat(e|es|en|ing|eboard\\w*) inline patin\\w+ rollerblad\\w+ eislauf\\w* scooter
    swim\\w* schwimmen nata(cao|cion|tion) nuoto rowing rower rudern remo
    kayak\\w* caiaque canoe\\w* canoagem paddl\\w+ \\w*surf(ing)? sail(ing)?
    horse(back)? equestrian cavalgada golf(ing)? soccer football futebol tennis basketball
    elliptical yoga pilates driving motor(cycl|bik)\\w+ moto flying flight wheelchair`),
  strength: anyOf(`strength weights? weight(lift|train)ing muscula\\w+ kraft\\w* forca`),
  run: anyOf(`
    (trail)?run \\w*running jog(ging|gen)? corrida correr carrera trote corsa
    \\w*lauf(en)? course\\sa\\spied hardlopen`),
  walk: anyOf(`
    walk \\w*walking hik(e|ing) trekking caminha(da|r) camina(ta|r) senderismo
    gehen \\w*wander(n|ung) spazier\\w+ marche randonnee camminata wandelen`),
  cycle: anyOf(`
    \\w*cycl(e|ing|isme|ocross) \\w*bik(e|en|ing) ride e?mtb spin(ning)? pedelec vae ciclismo
    pedal(ada|ar)? bici(clett?a)? \\w*rad(fahren|tour) (renn|fahr)rad velo vtt \\w*fiets(en)?`),
};

export const TREADMILL = anyOf(`treadmill esteira laufband`);

export const MOTOR = anyOf(`
  e(bik\\w+|mtb|vtt|mountain\\w*|gravel|road|cargo|city|cycl\\w+|ride|velo|bici\\w*|fiets)
  ele[ckt]?tr\\w+ pedelec vae motor\\w* assist\\w*`);

export const INDOORS = anyOf(
  `indoors? treadmill esteira laufband spin(ning)? trainer rolo equipment`,
);

/** Apps whose tracks run through an invented world count too. */
export const VIRTUAL = anyOf(`virtual\\w* zwift my\\s?whoosh rouvy bkool kinomap fulgaz rgt`);

/** 'EMountainBikeRide' and 'e_biking' become 'emountain bike ride' and 'ebiking'. */
export const plainWords = (text) =>
  (text ?? '')
    .slice(0, 200)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/(^e |\be[-_])/gi, 'e')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');
