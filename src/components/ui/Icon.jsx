// An Ionicon in one of the theme's tones. It is decoration: the text beside it carries the meaning.
import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../context/theme';

export default function Icon({ name, size = 20, tone = 'text' }) {
  return <Ionicons name={name} size={size} color={useTheme().tones[tone]} aria-hidden />;
}
