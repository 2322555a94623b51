export * from './model/deviceContacts';
export * from './model/directory';
export * from './model/favourites';
export * from './model/startContactSync';
