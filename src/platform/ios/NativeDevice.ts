import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface NativeAppInfo {
  bundleId: string;
  version: string;
  buildNumber: string;
}

export interface NativeHttpResult {
  response?: { status: number; headers: { [name: string]: string }; body: string };
  failure?: { urlErrorCode: number; sentByteCount: number; isResponseTooLarge: boolean };
}

/** Input to React Native's codegen. RCTNativeDevice.mm implements it. */
export interface Spec extends TurboModule {
  getAppInfo(): NativeAppInfo;
  getMonotonicTimeMs(): number;

  createRandomBase64Url(byteCount: number): string;
  createUuid(): string;
  computeSha256Hex(text: string): string;
  computeSha256Base64Url(text: string): string;

  sendRequest(
    method: string,
    url: string,
    headers: { [name: string]: string },
    body: string,
    timeoutMs: number,
    maxResponseBytes: number,
  ): Promise<NativeHttpResult>;
  openWebAuthSession(url: string, callbackScheme: string): Promise<string | null>;

  readManagedConfig(): { [key: string]: unknown };
  findJailbreakIndicators(): string[];
  isDebuggerAttached(): boolean;
  isScreenCaptured(): boolean;
  setPrivacyCoverSuppressed(isSuppressed: boolean): void;
  /** Hides the cover that the background left up. Ignored unless the app is active. */
  releasePrivacyCover(): void;
  dismissShareSheet(): void;

  /** No event is emitted before this call. It emits the current network state. */
  startEmittingEvents(): void;
  readonly onNetworkChange: CodegenTypes.EventEmitter<boolean>;
  readonly onScreenCaptureChange: CodegenTypes.EventEmitter<boolean>;
  readonly onScreenshot: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
