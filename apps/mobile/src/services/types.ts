import type { NotificationResponse } from '@yaylov/api-client';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface Clock {
  /** Device time in milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface GoogleSignIn {
  /** Resolves to a Google ID token, or to null when the user cancels. */
  signIn(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. The caller serialises access and manages transactions. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  openDatabase(fileName: string): Promise<SqlConnection>;
  /** The database must be closed. Accepts a missing database. */
  deleteDatabase(fileName: string): Promise<void>;
}

/** Persistent private files. A `path` is relative to the app's document directory. */
export interface FileStorage {
  /** Copies a picker's temporary file to `path`, creating parent directories. */
  saveFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to a URI that an image can display, or to null when `path` does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Appends the JPEG at `path` to `formData` as the multipart field `fieldName`. */
  appendImage(formData: FormData, fieldName: string, path: string): Promise<void>;
  /** Both deletions accept a missing path. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface Documents {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareFile(file: SharedFile): Promise<void>;
  /** Renders `html` as an A4 PDF called `name` and opens the share sheet. */
  sharePdf(name: string, html: string): Promise<void>;
  /** Deletes the app's own copies of the files that it has shared. */
  deleteSharedFiles(): Promise<void>;
}

export type ImageSource = 'camera' | 'gallery';

export type ImagePickerResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** A picked image is a resized JPEG in a temporary file. */
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
  /** Returns, once, the image that was picked while Android had destroyed the app, or null. */
  getPendingImageUri(): Promise<string | null>;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export type LocationResult =
  | { status: 'granted'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for permission when needed. `unavailable` means permitted, but no position was found. */
  getPosition(): Promise<LocationResult>;
}

export interface MapMarker {
  id: string;
  title: string;
  coordinates: Coordinates;
}

export interface MapViewProps {
  center: Coordinates;
  /** Height of the initially visible area, in degrees of latitude. */
  spanDegrees: number;
  markers: MapMarker[];
  markerColor: string;
  userPosition?: Coordinates;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** Dates are in the device's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 tag. Android's system dialog follows the device language instead. */
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface BarcodeScannerProps {
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface BarcodeScanner {
  requestPermission(): Promise<boolean>;
  Preview: ComponentType<BarcodeScannerProps>;
}

export interface LocalNotification {
  /** Scheduling an existing id replaces that notification. */
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, fireAt: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(listener: (data: Record<string, string>) => void): Unsubscribe;
}

export type PushMessage = NotificationResponse;

type SubscribeToPushMessages = (listener: (message: PushMessage) => void) => Unsubscribe;

export interface PushService {
  /** Starts delivery to this phone. `liveFeed` subscribes to the open socket's notifications. */
  register(liveFeed: SubscribeToPushMessages): Unsubscribe;
  /** Reports the messages that arrive while the app is open. */
  onMessage: SubscribeToPushMessages;
}

export interface BackgroundTask {
  /** Asks the system to run the task periodically, also after a restart. Repeating it is safe. */
  schedule(): void;
}

/** A class with the interface of the global `WebSocket`. */
export type SocketConstructor = new (url: string) => unknown;

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location?: string;
  notes?: string;
}

export interface DeviceCalendar {
  /** Opens the system's event form, filled in. */
  addEvent(event: CalendarEvent): Promise<void>;
}

export interface Links {
  dial(phone: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Never throws, also when the reporting service is unreachable. */
  recordError(error: unknown): void;
}

export interface Haptics {
  notifySuccess(): void;
  notifyError(): void;
}

/** Who runs the service and answers for its users' data. */
export interface Operator {
  name: string;
  email: string;
}

/** Every device or vendor capability. The entry point passes the implementations to `App`. */
export interface Services {
  /** Base address of the API, without a trailing slash. */
  apiUrl: string;
  operator: Operator;
  clock: Clock;
  googleSignIn: GoogleSignIn;
  secureStorage: SecureStorage;
  sqlDriver: SqlDriver;
  fileStorage: FileStorage;
  documents: Documents;
  imagePicker: ImagePicker;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  /** A modal picker that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  barcodeScanner: BarcodeScanner;
  localNotifications: LocalNotifications;
  push: PushService;
  WebSocket: SocketConstructor;
  calendar: DeviceCalendar;
  links: Links;
  network: NetworkStatus;
  crashReporter: CrashReporter;
  haptics: Haptics;
}
