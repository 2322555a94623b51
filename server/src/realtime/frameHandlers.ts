import { createSchemaParser, getFrameTypes } from '../api/apiDocument.js';
import type { Schemas } from '../api/types.js';
import type { Connection } from './connections.js';

export interface FrameHandler {
  types: string[];
  /** Actions have their own queue per socket, so that a locked row delays no other frame. */
  isAction: boolean;
  handle(frame: unknown, connection: Connection): Promise<void> | void;
}

/**
 * Handles the frames of one component schema of openapi.yaml, validated and in the order of
 * their socket. A thrown Problem is answered with an `error` frame.
 */
export function defineFrame<Name extends keyof Schemas>(
  schemaName: Name,
  handle: (frame: Schemas[Name], connection: Connection) => Promise<void> | void,
): FrameHandler {
  const parseFrame = createSchemaParser(schemaName);
  return {
    types: getFrameTypes(schemaName),
    isAction: false,
    handle: (frame, connection) => handle(parseFrame(frame), connection),
  };
}
