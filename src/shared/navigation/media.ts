import type { ApiSchemas } from '../api';

/** The alarm or task that a comment or a photo belongs to. */
export interface ParentReference {
  systemId: string;
  parentType: ApiSchemas['ParentType'];
  parentId: string;
}

export interface PhotoTarget {
  parent: ParentReference;
  /** The photos that the server already has. */
  remoteKeys: string[];
}

export interface TaskLaunch {
  templateId: string;
  location: string;
  alarmId?: string;
}
