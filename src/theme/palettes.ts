import type { Category } from '../lib/guide/schema';

export const lightColors = {
  background: '#f5f8fb',
  surface: '#ffffff',
  surfaceMuted: '#ecf2f7',
  border: '#dde6ee',
  outline: '#74899e',
  text: '#102a43',
  textSecondary: '#486581',
  primary: '#0a6aa6',
  onPrimary: '#ffffff',
  primaryContainer: '#e1eff9',
  verified: '#0d6e44',
  verifiedContainer: '#e3f4ec',
  warning: '#84490a',
  warningContainer: '#fff4e3',
  danger: '#b3261e',
  dangerContainer: '#fdecea',
  favourite: '#c2255c',
  toast: '#102a43',
  onToast: '#f0f4f8',
  toastAction: '#8ed0fb',
  /** Translucent backing for controls and labels drawn over a picture. */
  scrim: 'rgba(11, 24, 38, 0.66)',
  onScrim: '#ffffff',
  sea: '#a9dcf0',
  shallows: '#cbecf7',
  land: '#f6efdf',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0b1826',
  surface: '#15263a',
  surfaceMuted: '#1f344b',
  border: '#26394d',
  outline: '#72889e',
  text: '#f0f4f8',
  textSecondary: '#bcccdc',
  primary: '#5cb8f5',
  onPrimary: '#0b1826',
  primaryContainer: '#173a57',
  verified: '#7ddcab',
  verifiedContainer: '#12382c',
  warning: '#f7c883',
  warningContainer: '#382a14',
  danger: '#ffa79f',
  dangerContainer: '#421d1d',
  favourite: '#ff8fb3',
  toast: '#e4ecf4',
  onToast: '#102a43',
  toastAction: '#08578a',
  scrim: 'rgba(11, 24, 38, 0.66)',
  onScrim: '#ffffff',
  sea: '#0d2a44',
  shallows: '#134466',
  land: '#2a3f52',
};

/** One hue for each Home tile: the place categories, events and day routes. */
export type Hues = Record<Category | 'events' | 'routes', string>;

export const lightHues: Hues = {
  beach: '#a85500',
  bay: '#0b7480',
  marina: '#0a6aa6',
  ancientSite: '#85562a',
  viewpoint: '#35752f',
  restaurant: '#c0361f',
  hotel: '#4a50b5',
  nightlife: '#8a35a8',
  wellness: '#14775b',
  service: '#4c6079',
  events: '#bb1f69',
  routes: '#0a6aa6',
};

export const darkHues: Hues = {
  beach: '#f7ad45',
  bay: '#55d0dc',
  marina: '#5cb8f5',
  ancientSite: '#ddb384',
  viewpoint: '#8bd37f',
  restaurant: '#ff957f',
  hotel: '#a7acfa',
  nightlife: '#d99cf2',
  wellness: '#68d8b3',
  service: '#adbfd4',
  events: '#ff8fc0',
  routes: '#5cb8f5',
};

/** Returns the `#rrggbb` colour `hexColor` with `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
