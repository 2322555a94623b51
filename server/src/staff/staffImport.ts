import { isDeepStrictEqual } from 'node:util';
import { hashPin } from '../auth/users.js';
import { findDuplicateRows, throwRowErrors } from '../csv/rowErrors.js';
import type { CsvRow, CsvRowError } from '../csv/types.js';
import { runTransaction, type Database } from '../db/database.js';
import { listAccounts, updateAccounts, type Account, type AccountDetails } from './accounts.js';
import type { StaffRow } from './staffCsv.js';

export interface StaffImportPlan {
  additions: (AccountDetails & { pin: string })[];
  updates: AccountDetails[];
  unchangedCount: number;
}

/** A column without any value keeps the stored values. In other columns, an empty cell clears. */
function createRowMerger(rows: CsvRow<StaffRow>[]) {
  const isUsed = (column: keyof StaffRow) => rows.some(({ value }) => value[column] !== undefined);
  const keepsGroups = !isUsed('groupNames');
  const keepsExtension = !isUsed('extension');
  const keepsDepartment = !isUsed('department');
  return (row: StaffRow, account: Account | undefined): AccountDetails => ({
    username: row.username,
    name: row.name,
    groupNames: (keepsGroups ? account : row)?.groupNames ?? [],
    extension: (keepsExtension ? account : row)?.extension ?? null,
    department: (keepsDepartment ? account : row)?.department ?? null,
  });
}

/** Throws one error that lists every row that cannot be imported. */
export async function planStaffImport(
  db: Database,
  rows: CsvRow<StaffRow>[],
): Promise<StaffImportPlan> {
  const accounts = new Map((await listAccounts(db)).map(account => [account.username, account]));
  const mergeRow = createRowMerger(rows);
  const plan: StaffImportPlan = { additions: [], updates: [], unchangedCount: 0 };
  const errors: CsvRowError[] = findDuplicateRows(rows, 'username', row => row.username);

  for (const { rowNumber, value: row } of rows) {
    const account = accounts.get(row.username);
    const details = mergeRow(row, account);
    if (!account) {
      if (row.pin) plan.additions.push({ ...details, pin: row.pin });
      else errors.push({ rowNumber, message: `the new user "${row.username}" needs a PIN` });
    } else if (account.isGuest) {
      errors.push({ rowNumber, message: `"${row.username}" is a guest account` });
    } else if (isDeepStrictEqual(account, { ...account, ...details })) {
      plan.unchangedCount += 1;
    } else {
      plan.updates.push(details);
    }
  }
  throwRowErrors(errors.sort((first, second) => first.rowNumber - second.rowNumber));
  return plan;
}

export async function applyStaffImport(db: Database, plan: StaffImportPlan): Promise<void> {
  // Hashed beforehand, because a transaction may be idle for 2 s at most.
  const newUsers = await Promise.all(
    plan.additions.map(async ({ pin, ...user }) => ({ ...user, pinHash: await hashPin(pin) })),
  );
  const newUsersJson = JSON.stringify(newUsers);
  await runTransaction(db, async transaction => {
    await transaction.query(
      `INSERT INTO users (username, name, pin_hash, group_names, extension, department)
       SELECT * FROM json_to_recordset($1) AS account
         (username text, name text, "pinHash" text, "groupNames" text[], extension text, department text)`,
      [newUsersJson],
    );
    await updateAccounts(transaction, plan.updates);
  });
}
