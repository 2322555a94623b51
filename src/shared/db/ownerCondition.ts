/** Selects one user's rows in one system. Its parameters are `systemId` and `userId`. */
export const OWNER_CONDITION = 'system_id = ? AND user_id = ?';
