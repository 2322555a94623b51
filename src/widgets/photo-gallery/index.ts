export * from './ui/AddPhotoButton';
export * from './ui/PhotoGallery';
