/** Everything that needs the phone. Each entry point passes its own implementation to the app. */
import type { ComponentType, ReactElement } from 'react';
import type { View } from 'react-native';

export interface Credentials {
  userId: string;
  refreshToken: string;
}

export interface TokenStore {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Android shows only notifications whose channel exists. The keys are channel IDs. */
  createChannels(channelNames: Record<string, string>): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to null in a build that has no Expo project ID. */
  getToken(): Promise<string | null>;
  /** The deep link of the notification whose tap launched the app. */
  getInitialUrl(): string | null;
  addTapListener(listener: (url: string) => void): () => void;
}

export type PhotoSource = 'camera' | 'library';

/** A browser's Blob, or React Native's reference to a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface FileAccess {
  getFileSize(uri: string): Promise<number>;
  createUploadPart(uri: string): Promise<UploadPart>;
  /** Copies a JPEG out of the cache, which the system may empty, and returns its key. */
  persistFile(uri: string): Promise<string>;
  /** Store the key, not this URI: iOS moves the app's directories during an update. */
  getPersistedFileUri(key: string): string;
  deletePersistedFile(key: string): Promise<void>;
  /** Deletes the persisted files and the downloaded images. */
  deleteAccountFiles(): Promise<void>;
}

export interface PagerProps {
  initialIndex: number;
  onIndexChange(index: number): void;
  /** One keyed element per page. The pager fills its parent. */
  children: ReactElement[];
}

export interface DatePickerProps {
  title: string;
  value: Date;
  minimumDate: Date;
  onSelect(date: Date): void;
  onDismiss(): void;
}

export interface DeviceServices {
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  push: PushService;
  files: FileAccess;
  requestPhotoPermission(source: PhotoSource): Promise<boolean>;
  openSettings(): Promise<void>;
  shareLink(title: string, url: string): Promise<void>;
  moveAccessibilityFocus(view: View): void;
  Pager: ComponentType<PagerProps>;
  /** Inline on iOS; on Android a system dialog that is open while this is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
