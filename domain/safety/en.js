// How warning signs, and the harmless things that resemble them, are said in English.
import { anyOf } from '../coach/phrases.js';
import { wordList } from './spelling.js';

const CANNOT = anyOf`
  cant, cannot, can not, couldnt, could not, unable to, not able to, (can|could) (barely|hardly)
  (hard|difficult|struggl*|fighting) (to|for), (trouble|difficulty|problems?|hard time)( with)?`;
const CHEST = anyOf`chest(ed)?, sternum, breast ?bone, thorax, rib ?cage, left (breast|pec), (behind|across|around) my ribs`;
const HEART = anyOf`heart, heart ?beats?, pulse, ticker, ecg, ekg`;
const PAIN = anyOf`
  pain*, hurt*, ach(e|es|ed|ing|y|ey), tight*, pressure, squeez*, crush*, stab(s|bing|bed|by)?
  discomfort, twinge*, pangs?, sharp, clench*, constrict*, cramp*, pinch*, agony, throb*, sting*`;
const UNEASE = anyOf`
  ${PAIN}, heav(y|iness), weight, burn*, sore*, uncomfortable, press(ing|ed|es), compress*, vi[cs]e
  elephant, (sitting|standing|sat|stood|stepping|pushing|pushed) (down )?on, (band|belt) (a?round|across)
  grip*, knife, needles?, bricks?, on fire, killing me, explod*, burst*, cav(e|ing) in, clos(es|ing)
  seiz*, spasm*, tear(ing)?, ripping, weird, funny, strange, odd, wrong, not right, feels? off, tite
  tension, tense, fullness, radiat*, clutch*, shooting, hurst, pane, payne?, lock(s|ed|ing) up`;
const AT_REST = anyOf`
  at rest, resting(?! (heart|hr|pulse)), (when|while|if) i (rest|sit|lie|lay), sitting, seated, sat
  lying, laying, (lie|lay) (down|flat), in bed, sofa, couch, chair, desk, tv, (standing|being) still
  doing nothing, (not|without|havent|wasnt|didnt) (even )?(doing|done|do|mov*|exercis*|train*|runn*)
  without … (effort|exertion), no reason, out of (nowhere|the blue), wak(e|es|ing), woke*, at night
  asleep, sleeping, all (day|the time), just (talking|standing|reading|speaking), randomly, relaxing
  hours (after|later), getting dressed, across the room, to the (kitchen|bathroom|toilet)
  just (from|by) (?!(run|jog|sprint|climb|the))\\w+, teeth, shower*, driving, chilling, rest day
  (not|wasnt|didnt) … anything, even (when|while|at|though|without), before … (start*|run)`;
const EFFORT = anyOf`
  (up)?hills?, climb*, sprint*, intervals?, reps?, tempo, stairs, pace, fast(er)?, zone, z[345]
  (when|while|during) … (run*|rid*|cycl*|jog*|swim*|train*), hard (effort|session|run)s?, race`;
const GEAR = anyOf`strap, monitor, sensor, hrm, bra, vest, jersey, shirt, jacket, (back)?pack, (wet|tri)suit`;
const GYM = anyOf`bench*, push ?ups?, press ?ups?, gym, lifting, weights, dips, doms, chest (day|workout|press)`;
const SIDE = anyOf`
  (one|left|right|1) side, half (of )?(my|the) (face|body), face, facial, (left|right|one|an|my) arm
  arm (and|or) leg, leg (and|or) arm, mouth, cheek, tongue`;
const NOT = anyOf`no, not, never, zero, (do|does|did|have|has|had)nt`;
const SYMPTOM = anyOf`
  (chest )?${PAIN}( in (my|the) chest)?, chest (symptoms|problems?|trouble|issues?), dizz*, nausea, faint*
  (pass|black)(ed|ing)? out, palpitations?, arrhythmias?, short(ness)? of breath, breathless*, numb*`;

export default {
  keywords: wordList(`
    chest heart heartbeats pain pains hurts hurting tight tightness pressure squeezing crushing discomfort
    burning stabbing faint fainted fainting passed blacked collapsed unconscious consciousness
    breath breathe breathing breathless shortness palpitations palpitation irregular arrhythmia
    heartbeat fluttering skipping rhythm fibrillation slurred slurring drooping droopy speech numb
    numbness stroke sitting resting attack`),
  otherWords: wordList(`
    cheat chess crest heat hear heard hears hearty paid pair pairs paint plain plains plan plans pan
    pin pins pans paints huts hunts hunting hurling hurt tights pleasure cruising crashing turning
    stubbing painted painting paused passes pasted pissed backed blocked blanked breadth breaths
    breather bread cluttering shipping slipping blurred blurring dropping drooling droop strike
    stoke stoked store strode strove stroll setting hitting fitting spitting siting testing
    resetting rusting renting attach rushing brushing conscious regular dumb speed`),

  lookAlikes: anyOf`
    (?<!in my )chest(?= (hr |heart rate )?(strap|belt|band|monitor|sensor|hrm|pocket|mount|light))
    (?<![io]n (my|the) )chest (days?|workouts?|exercises?|press(es|ing)?|fl(y|ys|ies|yes)|sessions?|level)(?! (feel|sensat)*)
    chest (routines?|training|stretch*|openers?|dips|size|measurement|hair|height), keep* (my |the )?chest (up|out|open|tall)
    chest (and )?(back|triceps?|tris|biceps?|shoulders|arms) (days?|workouts?|sessions?|exercises?)
    (something|that|this|it) off my chest, heavy heart, heart (rate )?(monitor|strap|sensor|zones?|data|graph|readings?), (blood|tyre|tire) pressure
    (gave|give|giving|gives) me a heart attack, (nearly|almost) had a (heart attack|stroke) (when|at)
    pass(ed|ing)? out (the )?(flyers|water|medals|gels|cups|bibs|drinks|leaflets|snacks)
    (arch|arches|form|pace|plan|knees?|hips?|tent|motivation) (is |are |keeps? |just )?collaps*, faint of heart
    faint (signal|sound|line|beep|voice|smell|hope|idea|noise|gps|trail), faint(?= (ache|pain|niggle|twinge))
    (signal|sound|line|beeps?|voice|audio|cues?|text|screen|watch|phone|gps|display|power) (is |was |are |too |very |a bit |so |just |went |keeps )+(faint|black(ed|ing)?( out)?)
    (screen|watch|phone|display|power) black(ed)? ?out, blackout (curtains?|blinds?)
    breath(e|ing)? (in )?(through|thru|with|via|from) (my |the )?nose`,

  denials: anyOf`
    ${NOT}( (have|had|having|get|got|feel*|felt|experienced?|noticed?|been|any|more|signs? of|history of))+ ${SYMPTOM}( n?or ${SYMPTOM})?
    (${NOT}|(finished|ran|rode|walked|trained|completed) … without( any)?) ${SYMPTOM}( n?or ${SYMPTOM})?
    chest (doesnt|does not|didnt|isnt|is not) (feel )?${PAIN}, (chest|heart) (is|was|feels?|felt) (fine|ok|okay|good|great|normal)
    ${GEAR}( (is|was|keeps|feels|too|be))?( too)? (tight|rub*|chaf*|dig*|sit*|sli[dp]*|be|leaves a mark) (on|a?round|down|across|into) (my |the )?chest
    (chest (is |muscles are )?(sore|stiff)|(sore|stiff) chest( muscles)?) (from|after) (the )?${GYM}
    (collaps*|pass(ed)? out) (on|onto|into|in) (the |my )?(sofa|couch|bed)
    (train*|did|stretch*) (my |the )?chest(?! … ${UNEASE}), (numb|dead) (from|in) (the cold|the wind|carrying|holding)
    (${CANNOT} (catch my )?(breathe?|talk|speak)|short(ness)? of breath) ((on|at|in|during) (the |my |\\d* )?)?${EFFORT}`,
  doubts: anyOf`
    ${NOT}, ${CANNOT}, (is|are|was|were|wo|would|should)nt, nothing, none
    without, hardly, barely, rarely, but, though, although, yet, however, except, unless
    until, till, before, only, then, now, still, back, again, start*, beg[au]n, first, yesterday, earlier
    last (week|month|year|time), used to, usually, normally, often, always, every, most*, almost
    apart from, other than, besides, when, while, dizz*, like (this|that), (this|so|that) (bad|strong|much)
    wish, want, hope, pretend*, said, told, if, why, think, thought, guess, maybe, probably, ${AT_REST}
    (just|more|it|its) … ${UNEASE}(?! (legs|calves|knees|feet|muscles)), today … (do|is|yes), today its`,

  signs: {
    chest: [
      { says: UNEASE, of: CHEST, reach: 14 },
      // People have endless ways to describe it, and few other reasons to speak of their chest.
      {
        says: anyOf`(my|in the|in) chest, chest (feel*|felt|keeps|went|is|was|problems?|trouble|issues?)`,
      },
      {
        says: PAIN,
        of: anyOf`heart(?! rate), (took|taking|removed|loosened|under|behind) … strap`,
        reach: 4,
      },
      {
        says: anyOf`squeez*, crush*, pressure, tingl*, cold sweats?, clammy, nause*`,
        of: anyOf`left arm, jaw`,
      },
      { says: anyOf`chest(pain|ache|hurt|tight|pressure)*, heart ?attack, angina, cardiac arrest` },
      {
        says: anyOf`(radiat*|spread*|shoot*|going|goes|moving|travel*) (to|down|up|into), pain down`,
        of: anyOf`jaw, left arm`,
        reach: 4,
      },
      { says: PAIN, of: anyOf`jaw and … arm, arm and … jaw` },
    ],
    fainting: [
      {
        says: anyOf`
          faint(ed|ing|s)?, (pass*|past|black*|conked|gr[ae]yed|whited) ?out(?! of), unresponsive, swoon*, knocked out, unconscious, syncope, collaps(ed|ing), keeled over
          (lost|lose|losing|loosing|loss of) conscious*, (everything|vision|it all|world|things) … (black|dark|white|grey)
          (woke up|came to|came round|found myself|found me) … (floor|ground|pavement|sidewalk|road|ambulance)
          out cold, tunnel vision, presyncope, (dont|cant|no) (remember|memory of) (anything|falling|going down|hitting|how i)
          next thing … (knew|remember), (was|went) out for … (seconds|moment)`,
      },
      {
        says: anyOf`fell, falling, went down, dropped, (hit|on|to) the (floor|ground|deck)`,
        of: anyOf`dizz*, light ?headed*, woozy, vision, (saw|seeing) (stars|spots), spinning`,
      },
    ],
    breathing: [
      {
        says: anyOf`
          breathless*, (out of|short of|shortness of|short on|no) breathe?, winded, gasping, panting
          wheez*, ${CANNOT} … (breath*|air), breathing … (hard|heavy|difficult|labou?red|struggle), puffed
          (not|never) … enough air, suffocating, air hunger, (heavy|labou?red) breathing`,
        of: AT_REST,
        reach: 12,
      },
      {
        says: anyOf`
          ${CANNOT} … (breath*|air), short(ness)? of breathe?, suffocating, dyspn*, not getting … air`,
      },
      { says: anyOf`lips … (blue|purple), blue lips` },
    ],
    heartbeat: [
      {
        says: anyOf`
          palpitat*, palps, ar+h?yth?mi*, a ?fib, fibrillation, tachycardia, ectopics?, pvcs?, svt
          (skipped|skipping|skips|missed|missing|extra|dropped|irregular|uneven) (heart ?)?beats
          irregular (rhythm|beat), heart (just )?skip*`,
      },
      {
        says: anyOf`
          irregular*, uneven*, erratic*, flutter*, flip*, flop*, quiver*, stutter*, stumbl*, misfir*
          (skip*|miss*|drop*|extra|jump*) … beats?, skip(s|ping)(?! (my|the|runs?|workouts?)), chaotic*
          (out of|off|weird|strange|odd|funny|abnormal) (rhythm|sync|beat), lurch*, somersault*
          (beat*|rhythm) … (weird*|funny|strange*|odd*|wrong|off|all over), (stop*|paus*) … ((re)?start*|sec|beat*|second|moment|thump*)
          (not|isnt) … (regular*|steady|evenly|beating (right|normal*|properly)), pauses, hiccup*, thud*
          jump(s|ing|y)( a?round)?, wonky, wobbl*, unsteady, abnormal*, butterfl*, fish, glitch*, spasm*, sputter*`,
        of: anyOf`${HEART}(?! rate), chest`,
        reach: 5,
      },
      { says: anyOf`irregular*`, of: anyOf`heart rate, hr`, reach: 2 },
      {
        says: anyOf`(heart ?beat|pulse|heart(?! rate)) … (weird*|funny|strange*|odd|all over the place|(feel*|felt|seems|is) (off|wrong)|(not|doesnt) (feel )?right|then (slow|fast|stop|speed)*|acting up|playing up)`,
      },
      {
        says: anyOf`
          (${HEART}|chest) … (rac(ing|es|ed)|pound*|hammer*|thump*|going (crazy|nuts|mad|wild)|beating … fast)
          (racing|pounding) ${HEART}, (${HEART}|hr) … ((to|at|hit|is|was|of) )?(1[3-9]|2\\d)\\d(bpm)?`,
        of: anyOf`${AT_REST}, wont (slow|stop|calm|come down|settle)`,
        reach: 12,
      },
    ],
    stroke: [
      {
        says: anyOf`
          (having|had|have|its|is (it|this|that)|was (it|that)|be|of|like|maybe) a stroke(?! of), mini ?stroke
          stroke (symptoms?|signs?), (signs?|symptoms?) of stroke, a tia, slur(s|red|ring)?, paraly[sz](ed|is)
          (speech|words) … (garbled|jumbled|muddled|wrong|weird|funny|mixed up|wont come|not coming)
          (mix*|jumbl*|muddl*|garbl*) (up )?(my )?words, gibberish, (sound*|talk*) … drunk
          ${CANNOT} (get*|find*|form*) … words, (worst|thunderclap|sudden*) … headache, (seeing|see) double
          (lost|loss of|losing) … (vision|sight), (vision|sight) loss, double vision, went blind`,
      },
      {
        says: anyOf`droop*, sag*, lopsided, crooked, dropp(ed|ing), uneven, (looks?|is) (off|wrong|wonky), fallen, twisted, frozen`,
        of: anyOf`face, facial, mouth, smile, lip, eyelid`,
        reach: 4,
      },
      {
        says: anyOf`numb*, weak*, tingl*, pins and needles, limp, dead, (lost|no|loss of) (all )?(feeling|strength), ${CANNOT} (feel|move|lift|raise), wont move`,
        of: SIDE,
        reach: 5,
      },
      {
        says: anyOf`blind, blurr*, dark, ${CANNOT} see, vision`,
        of: anyOf`(one|left|right) eye, sudden*`,
        reach: 4,
      },
      {
        says: anyOf`${CANNOT} (speak|talk)(ing)?(?! (now|right now|to|about|long))`,
      },
      { says: anyOf`sudden* … (confus*|numb*|weakness)` },
    ],
  },
};
