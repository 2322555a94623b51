export { CameraScreen } from './ui/CameraScreen';
