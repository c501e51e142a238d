/**
 * The theme's colours, for the app, both pages' style sheets (as `var(--house)`) and the 3D scene.
 * LOOK.md says what each is for.
 */
export const THEME = {
  house: '#1B1023',
  seat: '#2A1936',
  raised: '#3B254B',
  line: '#8A72A0',
  text: '#FBF4EE',
  quiet: '#C7B4D3',
  spotlight: '#FF7A66',
  brass: '#F2C572',
  mint: '#6FE0B8',
  rose: '#FF9FB4',
} as const;
