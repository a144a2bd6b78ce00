// A zone's label in its colour, with an optional detail: "Z3 · 144–156 bpm".
import { useText } from '../../hooks/useText';
import Chip from './Chip';

export default function ZoneChip({ zone, detail }) {
  const name = useText().t('zones.short', { zone });
  return <Chip tone={`zone${zone}`} label={detail ? `${name} · ${detail}` : name} />;
}
