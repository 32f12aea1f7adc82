import { strFromU8 } from 'fflate';
import { fromUint8Array, toUint8Array } from 'js-base64';
import { withReader, writeText, writeWhole } from '../file-access';
import type { SqlValue, Statement } from '../ports/database';
import type { Files } from '../ports/files';
import { parsedCell } from '../store/intact';

const FOLDER = 'repair';
const DAMAGE_NOTE = 'database-damaged';
const RESCUED_ROWS = 'rescued-rows.json';

type Packed = Exclude<SqlValue, Uint8Array> | { base64: string };

const packed = (value: SqlValue): Packed => (value instanceof Uint8Array ? { base64: fromUint8Array(value) } : value);
const unpacked = (value: Packed): SqlValue => (typeof value === 'object' ? value && toUint8Array(value.base64) : value);

/** What a repair keeps outside the database, so that it can be interrupted at any point. */
export class RepairFolder {
  constructor(private readonly files: Files) {}

  async contents(): Promise<{ isDamageNoted: boolean; hasRescuedRows: boolean }> {
    const names = (await this.files.list(FOLDER)).map(({ name }) => name);
    return { isDamageNoted: names.includes(DAMAGE_NOTE), hasRescuedRows: names.includes(RESCUED_ROWS) };
  }

  noteDamage(): Promise<void> {
    return writeWhole(this.files, `${FOLDER}/${DAMAGE_NOTE}`, async () => {});
  }

  dropNote(): Promise<void> {
    return this.files.remove(`${FOLDER}/${DAMAGE_NOTE}`);
  }

  keepRows(statements: readonly Statement[]): Promise<void> {
    const json = JSON.stringify(statements.map((statement) => statement.map(packed)));
    return writeText(this.files, `${FOLDER}/${RESCUED_ROWS}`, json);
  }

  /** None if this file is damaged too: the rebuild from the takes still brings back all the audio. */
  async keptRows(): Promise<Statement[]> {
    const bytes = await withReader(this.files, `${FOLDER}/${RESCUED_ROWS}`, (file) => file.read(0, file.size));
    const statements = (parsedCell(strFromU8(bytes)) ?? []) as [string, ...Packed[]][];
    return statements.map(([sql, ...params]) => [sql, ...params.map(unpacked)]);
  }

  clear(): Promise<void> {
    return this.files.remove(FOLDER);
  }
}
