// The address of map tiles: a template from the build settings, with `{name}` for each part.
import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';

export const fillIn = (template, parts) =>
  template.replace(/\{(\w+)\}/g, (blank, name) => parts[name] ?? blank);

/** In the theme's colours, with `{z}`, `{x}` and `{y}` left open. Null in a build with no token. */
export function useTileTemplate(density = '') {
  const { tileUrl } = useServices().config;
  const { isDark } = useTheme();
  return tileUrl ? fillIn(tileUrl, { theme: isDark ? 'dark' : 'light', density }) : null;
}
