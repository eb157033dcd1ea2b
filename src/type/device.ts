import type { ComponentType, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import type { Language } from '@contract/enums';
import type { Point } from '@contract/geo';

export type Unsubscribe = () => void;

/** Identifies the target that a tap on a notification opens. */
export type NotificationData = Record<string, string>;

export interface PushPayload {
  title: string;
  body: string;
  /** A later notification with the same key replaces the earlier one. */
  collapseKey: string;
  data: NotificationData;
}

export interface PushGateway {
  /** Resolves to this device's push token, or null if the gateway uses none. */
  register(): Promise<string | null>;
  onMessage(handler: (payload: PushPayload) => void): Unsubscribe;
}

/** Android lists each channel separately in the system settings. */
export type NotificationChannel = 'activity' | 'messages';

export interface NotificationDisplay {
  show(payload: PushPayload, channel: NotificationChannel): Promise<void>;
  dismiss(collapseKey: string): Promise<void>;
  dismissAll(): Promise<void>;
  /**
   * Reports foreground and background taps. A tap that occurs with no handler,
   * as on a cold start, is delivered once to the next handler.
   */
  onPress(handler: (data: NotificationData) => void): Unsubscribe;
}

export type PermissionName = 'location' | 'notifications';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

interface DevicePosition extends Point {
  /** Several kilometers when the user granted only approximate location. */
  accuracyMeters: number;
}

export interface LocationProvider {
  /** Requires the `location` permission. Rejects when no position is available. */
  getCurrentPosition(): Promise<DevicePosition>;
}

export interface NetworkMonitor {
  /** Calls `handler` with the current state, then on each change. */
  onChange(handler: (isConnected: boolean) => void): Unsubscribe;
}

export interface CalendarEntry {
  /** Saving the same `eventId` again updates the existing entry. */
  eventId: string;
  title: string;
  /** ISO 8601 instant. */
  startAt: string;
  /** ISO 8601 instant. */
  endAt: string;
  /** IANA name of the venue's time zone. */
  timeZone: string;
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  /** Requests calendar permission if needed. Saves nothing on `noAccess`. */
  saveEntry(entry: CalendarEntry): Promise<'saved' | 'noAccess'>;
}

/**
 * A request body that the platform reads from storage itself. Send it with a
 * Content-Type header and a `transformRequest` that returns it unchanged.
 */
type UploadBody = { uri: string } | Blob;

export interface PickedFile {
  name: string;
  /** Local URI for a preview. */
  uri: string;
  sizeBytes: number;
  contentType: string;
  body: UploadBody;
}

export interface PickedVideo extends PickedFile {
  /** Null when the file's metadata has no duration. */
  durationSec: number | null;
}

export type PickFailure = 'permissionDenied' | 'noCamera' | 'unreadable';

export type PickResult<File extends PickedFile = PickedFile> =
  | { status: 'picked'; file: File }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: PickFailure };

export type MediaSource = 'library' | 'camera';

export interface FilePicker {
  pickVideo(source: MediaSource): Promise<PickResult<PickedVideo>>;
  pickPhoto(source: MediaSource): Promise<PickResult>;
  /** Picks a CSV or ICS file. */
  pickScheduleFile(): Promise<PickResult>;
}

interface TextFile {
  /** Includes the extension. */
  name: string;
  contentType: string;
  text: string;
}

/** Each method also resolves when the user dismisses the share sheet. */
export interface Sharing {
  shareLink(link: { title: string; url: string }): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Shares the view as `name`.png. The view must set `collapsable={false}`. */
  shareViewImage(viewRef: RefObject<View | null>, name: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown, componentStack?: string | null): void;
}

export interface PinMapProps {
  point: Point;
  /** Accessible name of the map. */
  label: string;
  /** Must give the map a height. */
  style?: StyleProp<ViewStyle>;
}

export interface Maps {
  /** A map with one pin. It ignores gestures, so a page can scroll over it. */
  PinMap: ComponentType<PinMapProps>;
  /** `destination` is a street address or `lat,lng`. */
  openDirections(destination: string): Promise<void>;
}

/** Every platform capability that the app uses. An entry point passes it to `App`. */
export interface Device {
  pushGateway?: PushGateway;
  notifications: NotificationDisplay;
  permissions: Permissions;
  location: LocationProvider;
  network: NetworkMonitor;
  calendar: DeviceCalendar;
  picker: FilePicker;
  sharing: Sharing;
  clipboard: Clipboard;
  secureStorage: SecureStorage;
  crashReporter: CrashReporter;
  maps: Maps;
  /** The supported language that ranks highest in the system's preferences. */
  getLanguage(): Language;
  /** Deletes the app's copies of picked files, shared files and downloaded images. */
  clearCachedFiles(): Promise<void>;
}
