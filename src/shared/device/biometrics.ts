export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** Resolves to `true` only after a successful biometric check. */
  verifyUser(prompt: BiometricPrompt): Promise<boolean>;
}
