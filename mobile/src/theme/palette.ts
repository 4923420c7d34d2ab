// Every colour of the app. Each text colour keeps a contrast of 4.5 on the fills that it is used on.
export const light = {
  page: '#f3f4f6',
  card: '#ffffff',
  inset: '#f8fafc',
  raised: '#ffffff',
  outline: '#e5e7eb',
  hairline: '#eef1f5',
  fieldOutline: '#868f9e',
  scrim: 'rgba(0, 0, 0, 0.35)',

  text: '#111827',
  supporting: '#4b5563',
  faint: '#5f6b7a',

  navy: '#1e3a5f',
  gradientStart: '#0f172a',
  gradientEnd: '#1e3a8a',
  onNavy: '#ffffff',
  onNavySoft: '#c7d2e5',
  navyButton: 'rgba(255, 255, 255, 0.18)',

  action: '#1e3a5f',
  onAction: '#ffffff',
  accent: '#4f46e5',
  onAccent: '#ffffff',
  tint: '#e0e7ff',

  success: '#166534',
  successFill: '#dcfce7',
  warning: '#92400e',
  warningFill: '#fef3c7',
  danger: '#b91c1c',
  dangerFill: '#fee2e2',

  event: '#2563eb',
  reminder: '#ea580c',
  shared: '#15803d',

  chatPage: '#f6f4f1',
  ownBubble: '#e7ffdb',
  replyBubble: '#ffffff',
  composer: '#f4f3f2',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

export const dark: Palette = {
  page: '#0a1220',
  card: '#122236',
  inset: '#15283f',
  raised: '#1b2f4a',
  outline: '#2a3d58',
  hairline: '#223449',
  fieldOutline: '#64789a',
  scrim: 'rgba(0, 0, 0, 0.55)',

  text: '#f8fafc',
  supporting: '#b4c0d0',
  faint: '#94a3b8',

  navy: '#0f2747',
  gradientStart: '#07111f',
  gradientEnd: '#123663',
  onNavy: '#ffffff',
  onNavySoft: '#c7d2e5',
  navyButton: 'rgba(255, 255, 255, 0.14)',

  action: '#8ea2ff',
  onAction: '#0a1220',
  accent: '#8ea2ff',
  onAccent: '#0a1220',
  tint: '#1f3160',

  success: '#86efac',
  successFill: '#12402b',
  warning: '#fde68a',
  warningFill: '#4c3d0f',
  danger: '#fca5a5',
  dangerFill: '#4a1d24',

  event: '#60a5fa',
  reminder: '#fb923c',
  shared: '#22c55e',

  chatPage: '#0b141a',
  ownBubble: '#144d37',
  replyBubble: '#18222f',
  composer: '#101924',
};

/** The moods of a badge or a notice, each a text colour on its fill. */
export const TONES = {
  neutral: { ink: 'supporting', fill: 'hairline' },
  info: { ink: 'accent', fill: 'tint' },
  success: { ink: 'success', fill: 'successFill' },
  warning: { ink: 'warning', fill: 'warningFill' },
  danger: { ink: 'danger', fill: 'dangerFill' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
