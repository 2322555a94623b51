export * from './model/addPhotos';
export { startUploadQueue } from './model/startUploadQueue';
