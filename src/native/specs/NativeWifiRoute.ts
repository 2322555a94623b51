import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type WifiState = {
  isConnected: boolean;
  isBound: boolean;
  isCaptivePortal: boolean;
};

/** Implemented on Android only, in `com.klaxa.network.WifiRouteModule`. */
export interface Spec extends TurboModule {
  getWifiState(): WifiState;
  /** Routes the process's new connections over Wi-Fi, until that Wi-Fi is lost. */
  setBinding(isBound: boolean): WifiState;
  readonly onWifiChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('WifiRoute');
