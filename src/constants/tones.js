// The sound files behind workout cues.
import alert from '../../assets/tones/alert.wav';
import done from '../../assets/tones/done.wav';
import down from '../../assets/tones/down.wav';
import mark from '../../assets/tones/mark.wav';
import silence from '../../assets/tones/silence.wav';
import up from '../../assets/tones/up.wav';

export const TONE_FILES = { alert, done, down, mark, silence, up };
