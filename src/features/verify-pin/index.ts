export { loadPinLock } from './model/pinLock';
export { pinSlice, type PinRootState } from './model/pinSlice';
export { writePinVerifier } from './model/pinVerifier';
export { startPinCleanup } from './model/startPinCleanup';
export { verifyIdentity } from './model/verifyIdentity';
export { PinVerifySheet } from './ui/PinVerifySheet';
