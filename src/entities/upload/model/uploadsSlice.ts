import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut } from '../../../shared/api';
import type { ParentReference } from '../../../shared/navigation';
import {
  isOwnerSignedIn,
  isSameOwner,
  persistSlice,
  removeSignedOutItems,
  type OwnedItem,
  type SignedInUsersState,
} from '../../../shared/store';

/** A photo that this phone adds to an alarm or a task. `id` becomes its `remoteKey`. */
export interface Upload extends OwnedItem, ParentReference {
  id: string;
  occurredAt: string;
  state: 'pending' | 'uploading' | 'done' | 'failed';
  failureCount: number;
  /** The problem code of the last attempt. */
  failureCode?: string;
}

export interface UploadsState extends SignedInUsersState {
  uploads: Upload[];
  /** The fraction that has been sent, by upload id. It is not persisted. */
  uploadProgress: Record<string, number>;
}

const initialUploads: Upload[] = [];
const initialProgress: UploadsState['uploadProgress'] = {};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: initialUploads,
  reducers: {
    uploadsLoaded: (_uploads, { payload }: PayloadAction<Upload[]>) =>
      payload
        .filter(upload => upload.state !== 'done')
        .map((upload): Upload =>
          upload.state === 'failed' ? upload : { ...upload, state: 'pending' },
        ),
    uploadAdded: (uploads, { payload }: PayloadAction<Upload>) => [...uploads, payload],
    uploadChanged(uploads, { payload }: PayloadAction<Pick<Upload, 'id'> & Partial<Upload>>) {
      const upload = uploads.find(({ id }) => id === payload.id);
      if (upload) Object.assign(upload, payload);
    },
    uploadRemoved: (uploads, { payload }: PayloadAction<string>) =>
      uploads.filter(({ id }) => id !== payload),
  },
  extraReducers: builder => builder.addCase(systemSignedOut, removeSignedOutItems),
});

export const { uploadAdded, uploadChanged, uploadRemoved } = uploadsSlice.actions;

export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: initialProgress,
  reducers: {
    uploadProgressed(progress, { payload }: PayloadAction<{ id: string; fraction: number }>) {
      progress[payload.id] = payload.fraction;
    },
  },
  extraReducers: builder =>
    builder.addCase(uploadChanged, (progress, { payload }) => {
      delete progress[payload.id];
    }),
});

export const { uploadProgressed } = uploadProgressSlice.actions;

export const { loadSlice: loadUploads, startSavingSlice: startSavingUploads } = persistSlice(
  uploadsSlice.name,
  uploadsSlice.actions.uploadsLoaded,
);

export function selectOwnUploads(state: UploadsState): Upload[] {
  return state.uploads.filter(upload => isOwnerSignedIn(state, upload));
}

export function selectParentUploads(state: UploadsState, parent: ParentReference): Upload[] {
  return selectOwnUploads(state).filter(
    upload => upload.systemId === parent.systemId && upload.parentId === parent.parentId,
  );
}

export function selectUpload(state: UploadsState, uploadId: string): Upload | undefined {
  return state.uploads.find(({ id }) => id === uploadId);
}

export function selectUploadProgress(state: UploadsState, uploadId: string): number {
  return state.uploadProgress[uploadId] ?? 0;
}

/** Counts the photos that signing `owner` out would delete. */
export function selectUnsentUploadCount(state: UploadsState, owner: OwnedItem): number {
  return state.uploads.filter(upload => isSameOwner(upload, owner) && upload.state !== 'done')
    .length;
}
