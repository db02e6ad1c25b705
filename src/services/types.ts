import type { ComponentType } from 'react';

import type { BundledGuide } from '../lib/guide/bundledGuide';
import type { GuideClient, GuideFileStore } from '../lib/guide/updateServices';
import type { Appearance } from '../lib/settings/schema';
import type { KeyValueStorage } from '../lib/storage/keyValueStorage';
import type { WeatherSource } from '../lib/weather/weatherSource';
import type { DateTimeInput } from './dateTimeInput';
import type { LocationSource } from './locationSource';
import type { MapViewProps } from './mapView';

/** Registers `listener` and returns the function that removes it. */
export type Subscribe = (listener: () => void) => () => void;

export type Clock = {
  getTime: () => Date;
  /** Notifies at least once a minute, and when the app returns to the foreground. */
  subscribe: Subscribe;
};

export type NetworkMonitor = {
  /** False while the connection state is unknown. */
  isOffline: () => boolean;
  /** True while the connection state is unknown. */
  isMetered: () => boolean;
  subscribe: Subscribe;
};

export type UrlOpener = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
};

type SharedFile = { fileName: string; content: string; mimeType: string; uniformTypeIdentifier: string };

export type ShareSheet = {
  shareText: (title: string, text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
};

export type SystemTheme = {
  /** Sets the colour scheme of the system's pickers, dialogs and share sheet within the app. */
  setAppearance: (appearance: Appearance) => void;
  /** Matches Android's navigation bar to a light or dark screen. */
  setNavigationBarScheme: (scheme: 'light' | 'dark') => void;
};

/** Everything outside the app, or absent from a browser. The entry point hands it to `App`. */
export type Services = {
  bundledGuide: BundledGuide;
  /** The media storage directory that holds `manifest.json`, without a trailing slash. */
  guideBaseUrl?: string;
  /** The origin of tappable plan links, without a trailing slash. */
  shareBaseUrl?: string;
  storage: KeyValueStorage;
  clock: Clock;
  network: NetworkMonitor;
  urlOpener: UrlOpener;
  shareSheet: ShareSheet;
  dateTimeInput: DateTimeInput;
  systemTheme: SystemTheme;
  location: LocationSource;
  MapView: ComponentType<MapViewProps>;
  weather: WeatherSource;
  /** Undefined in a build without a guide URL, which never checks for updates. */
  guideClient?: GuideClient;
  guideFileStore: GuideFileStore;
};
