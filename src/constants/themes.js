// The dark and light themes, each derived from a few base colours.

/** A '#rrggbb' colour at an opacity from 0 to 1. */
export const fade = (colour, opacity) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const byZone = (colours) => Object.fromEntries(colours.map((colour, at) => [at + 1, colour]));
const ZONE_FILLS = ['#94a3b8', '#38bdf8', '#34d399', '#fbbf24', '#f87171'];

function deriveTheme({ isDark, ground, surface, tones, zoneTones }) {
  return {
    isDark,
    ground,
    surface,
    card: fade(surface, 0.85),
    border: fade(tones.text, 0.1),
    fieldBorder: fade(tones.secondary, 0.7),
    track: fade(tones.text, 0.12),
    wash: fade(tones.text, 0.05),
    scrim: fade('#020617', 0.7),
    actionFill: '#2563eb',
    dangerFill: '#dc2626',
    decisionFill: '#f59e0b',
    glow: { blue: '#3b82f6', green: '#10b981', opacity: isDark ? 0.28 : 0.16 },
    zoneFills: byZone(ZONE_FILLS),
    /** Colours for text and icons, by the name that a `tone` prop takes. All meet WCAG AA. */
    tones: {
      ...tones,
      onFill: '#ffffff',
      ...Object.fromEntries(zoneTones.map((colour, at) => [`zone${at + 1}`, colour])),
    },
  };
}

export const THEME_COLOURS = {
  dark: deriveTheme({
    isDark: true,
    ground: '#0f172a',
    surface: '#1e293b',
    tones: {
      text: '#f1f5f9',
      soft: '#cbd5e1',
      secondary: '#94a3b8',
      action: '#60a5fa',
      decision: '#fbbf24',
      danger: '#fc8b8b',
      good: '#34d399',
      strength: '#c4b5fd',
    },
    zoneTones: ['#a8b5c7', '#38bdf8', '#34d399', '#fbbf24', '#fc8b8b'],
  }),
  light: deriveTheme({
    isDark: false,
    ground: '#f1f5f9',
    surface: '#ffffff',
    tones: {
      text: '#0f172a',
      soft: '#334155',
      secondary: '#475569',
      action: '#1d4ed8',
      decision: '#92400e',
      danger: '#b91c1c',
      good: '#046c4e',
      strength: '#6d28d9',
    },
    zoneTones: ['#475569', '#075985', '#046c4e', '#92400e', '#b91c1c'],
  }),
};
