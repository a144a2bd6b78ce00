// Switches the theme, the language or the units, at once.
import { THEMES } from '@passada/domain/profile';
import { LANGUAGES } from '@passada/domain/text';
import { UNIT_SYSTEMS } from '@passada/domain/units';

import { useText } from '../../hooks/useText';
import { usePreferences } from '../../stores/preferences';
import Segmented from '../form/Segmented';

const CHOICES = { theme: THEMES, language: LANGUAGES, units: UNIT_SYSTEMS };

export default function PreferenceField({ name, ...props }) {
  const { t, language } = useText();
  const preferences = { ...usePreferences(), language };
  return (
    <Segmented
      label={t(`fields.${name}`)}
      options={CHOICES[name].map((value) => ({ value, label: t(`preferences.${value}`) }))}
      value={preferences[name]}
      onChange={(value) => usePreferences.setState({ [name]: value })}
      {...props}
    />
  );
}
