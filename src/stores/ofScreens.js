// Stores that only a screen uses. Made at the start, they hold their saved values when it opens.
import './raceChecklist';
import './strengthRun';
import './strengthVoice';
