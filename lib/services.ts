import type { CallableInput, CallableName, CallableOutput } from '@/domain/api/contracts';
import type { Billing } from './billing';

export type Unsubscribe = () => void;

export interface Api {
  /** Calls a Cloud Function. Rejects with an `AppError`. */
  call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
}

export interface Session {
  /** Reports the signed-in user's id once it is known, and on every change. */
  subscribe(listener: (userId: string | null) => void): Unsubscribe;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Connectivity {
  /** False only when the device is known to be offline. */
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface CrashReporter {
  /** Reports an unexpected error. Never throws. */
  reportError(error: unknown): void;
}

export interface Sharing {
  /** Opens the system share sheet with a link. */
  shareLink(url: string): Promise<void>;
  /** Converts `html` to a PDF named `fileName`, and opens the system share sheet with it. */
  sharePdf(html: string, fileName: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface AppConfig {
  /** The address of the public pages, without a trailing slash. */
  publicBaseUrl: string;
  /** Named in the consent text, because it receives scenarios, tickers and weights. */
  aiProviderName: string;
  appVersion: string;
}

/** Everything that differs between the release app, the dev app and tests. */
export interface AppServices {
  api: Api;
  session: Session;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  sharing: Sharing;
  filePicker: FilePicker;
  billing: Billing;
  config: AppConfig;
  /** The BCP 47 tag for numbers and dates. */
  locale: string;
  createId(): string;
  /** Calls `listener` whenever the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}
