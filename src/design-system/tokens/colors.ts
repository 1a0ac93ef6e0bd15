export type Tone = 'neutral' | 'info' | 'warning' | 'ai' | 'success' | 'error' | 'teal';

/** A key of `colors.text`. `onHero` also serves own messages and the solid danger and success fills. */
export type TextColor =
  | Tone
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'action'
  | 'onAction'
  | 'onHero'
  | 'onHeroMuted'
  | 'gold'
  | 'onGold';

/** Colours that are the same in both themes. */
export const brandColors = {
  gold: '#F5C451',
  navy: '#132559',
  royal: '#254AB0',
  midnight: '#040814',
  white: '#FFFFFF',
  solidDanger: '#DC2626',
  solidSuccess: '#15803D',
  /** Translucent fill and border for controls on a HeroGradient. */
  heroFill: 'rgba(255, 255, 255, 0.14)',
  heroBorder: 'rgba(255, 255, 255, 0.24)',
  transparent: 'transparent',
} as const;

export type Colors = typeof brandColors & {
  background: string;
  card: string;
  muted: string;
  border: string;
  /** Track of a switch that is off; at least 3:1 against `card`. */
  controlTrack: string;
  action: string;
  ownMessage: string;
  pendingMessage: string;
  scrim: string;
  /** Foreground colours for text and icons. */
  text: Record<TextColor, string>;
  /** Background for the foreground of the same tone. */
  fill: Record<Tone, string>;
};

const brandTextColors = {
  onHero: brandColors.white,
  onHeroMuted: '#D5DDF3',
  gold: brandColors.gold,
  onGold: brandColors.navy,
};

export const lightColors: Colors = {
  ...brandColors,
  background: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  controlTrack: '#8593A9',
  action: '#1E3A8A',
  ownMessage: '#1E3A8A',
  pendingMessage: '#475E9F',
  scrim: 'rgba(15, 23, 42, 0.5)',
  text: {
    ...brandTextColors,
    primary: '#0F172A',
    secondary: '#475569',
    tertiary: '#5F6E85',
    action: '#1E3A8A',
    onAction: '#FFFFFF',
    neutral: '#475569',
    info: '#1E3A8A',
    warning: '#9A5B04',
    ai: '#7E22CE',
    success: '#15803D',
    error: '#B91C1C',
    teal: '#0F766E',
  },
  fill: {
    neutral: '#F1F5F9',
    info: '#DBEAFE',
    warning: '#FEF3C7',
    ai: '#F3E8FF',
    success: '#DCFCE7',
    error: '#FEE2E2',
    teal: '#CCFBF1',
  },
};

export const darkColors: Colors = {
  ...brandColors,
  background: '#040814',
  card: '#0D1730',
  muted: '#132040',
  border: '#1E2B4D',
  controlTrack: '#5A6A8A',
  action: '#F5C451',
  ownMessage: '#254AB0',
  pendingMessage: '#1B3273',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: {
    ...brandTextColors,
    primary: '#F8FAFC',
    secondary: '#CBD5E1',
    tertiary: '#8B9BB4',
    action: '#F5C451',
    onAction: '#040814',
    neutral: '#CBD5E1',
    info: '#93C5FD',
    warning: '#F5C451',
    ai: '#D8B4FE',
    success: '#4ADE80',
    error: '#FCA5A5',
    teal: '#5EEAD4',
  },
  fill: {
    neutral: '#132040',
    info: '#14285A',
    warning: '#33290F',
    ai: '#2A1848',
    success: '#0C2B1E',
    error: '#3A1418',
    teal: '#0B2F2E',
  },
};
