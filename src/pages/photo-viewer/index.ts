export { PhotoViewerScreen } from './ui/PhotoViewerScreen';
