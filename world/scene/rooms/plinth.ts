import { Color, Group } from 'three';
import { THEME } from '../colors';

export const PLINTH_BACKGROUND = new Color(THEME.seat);

export const buildPlinth = (): Group => new Group();
