import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented in `ios/Klaxa/ContinuousClock.mm`. Codegen skips `*IOS` specs on Android. */
export interface Spec extends TurboModule {
  /** The time since boot, including sleep. */
  getElapsedRealtimeMs(): number;
}

export default TurboModuleRegistry.get<Spec>('ContinuousClock');
