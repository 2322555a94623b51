export * from './model/editServer';
export * from './model/serverForm';
