// An icon in one of the theme's tones. It is decoration: the text beside it carries the meaning.
import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../context/theme';
import RunnerIcon from './RunnerIcon';

export default function Icon({ name, size = 20, tone = 'text' }) {
  const color = useTheme().tones[tone];
  if (name === 'run') return <RunnerIcon size={size} color={color} />;
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
