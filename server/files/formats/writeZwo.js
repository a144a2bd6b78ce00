// Writes a ride as a ZWO workout for trainer apps, whose powers are shares of threshold power.
import { roundTo } from '@passada/domain/numbers';

// A trainer needs a figure to hold between efforts, where the plan says only "easy".
const RECOVERY_SHARE = 0.5;

const escaped = (text) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function shareOf({ kind, target }, thresholdPowerW) {
  if (target) return roundTo((target.low + target.high) / 2 / thresholdPowerW, 3);
  return kind === 'recover' ? RECOVERY_SHARE : null;
}

/** Work with no target, such as a test, is ridden freely. */
function blockOf(step, thresholdPowerW) {
  const share = shareOf(step, thresholdPowerW);
  const [block, power] = share === null ? ['FreeRide', ''] : ['SteadyState', ` Power="${share}"`];
  return `    <${block} Duration="${step.durationS}"${power}>
      <textevent timeoffset="0" message="${escaped(step.name)}"/>
    </${block}>`;
}

/** Takes a session as the plan words it, and the `name` to list it by. */
export const writeZwo = ({ session, name, thresholdPowerW }) =>
  Buffer.from(`<workout_file>
  <author>Passada</author>
  <name>${escaped(name)}</name>
  <description>FTP ${thresholdPowerW} W</description>
  <sportType>bike</sportType>
  <workout>
${session.steps.map((step) => blockOf(step, thresholdPowerW)).join('\n')}
  </workout>
</workout_file>
`);
