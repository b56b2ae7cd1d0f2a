import { sumBy } from 'es-toolkit/math';
import { delay } from 'es-toolkit/promise';
import { attempt } from 'es-toolkit/util';
import { strFromU8 } from 'fflate';
import { Refusal } from '@/domain/calls/Refusal';
import type { PickedFile } from '@/domain/services/FileTransfer';
import type { History, HistoryFile } from '../historyFile';
import { assertWithinLimit } from '../historyLimits';
import { extractArchive, isArchive } from './extractArchive';
import { ENCODING_MESSAGE } from './parseCsvRow';
import { readCsvFile } from './readCsvFile';
import { isExportFile, readExportFile } from './readExportFile';
import {
  isTraktListIndex,
  readTraktFile,
  readTraktListNames,
  type TraktListNames,
} from './readTraktFile';

const JSON_START = /^\s*(\[\s*([[\]{"\d]|null|$)|\{\s*(["}]|$))/;
/** UTF-16 text decoded as UTF-8: perhaps a byte-order mark, then NUL beside each ASCII character. */
const UTF16_START = /^\uFFFD{0,2}\0?([ -~]\0){4}/;

function parseJson(text: string): unknown {
  const [error, json] = attempt((): unknown => JSON.parse(text.trimStart()));
  if (!error) return json;
  throw new Refusal('bad-file', 'The JSON is damaged or incomplete. Download it again.');
}

async function readTextFile(
  name: string,
  bytes: Uint8Array,
  listNames: TraktListNames = new Map(),
): Promise<HistoryFile> {
  const text = strFromU8(bytes);
  if (UTF16_START.test(text)) throw new Refusal('bad-file', ENCODING_MESSAGE);
  if (text.slice(0, 1000).includes('\0')) throw new Refusal('unknown-file', 'The file is binary.');
  if (!JSON_START.test(text)) return readCsvFile(name, text);
  const json = parseJson(text);
  return isExportFile(json) ? readExportFile(name, json) : readTraktFile(name, json, listNames);
}

function findTraktListNames(members: Record<string, Uint8Array>): TraktListNames {
  const [, bytes] = Object.entries(members).find(([name]) => isTraktListIndex(name)) ?? [];
  return readTraktListNames(bytes?.length ? parseJson(strFromU8(bytes)) : []);
}

async function readArchive(bytes: Uint8Array): Promise<History> {
  const { members, ignoredFileNames } = extractArchive(bytes);
  const listNames = findTraktListNames(members);
  const files: HistoryFile[] = [];
  for (const [name, memberBytes] of Object.entries(members)) {
    await delay(0);
    try {
      files.push(await readTextFile(name, memberBytes, listNames));
    } catch (error) {
      const reason = error instanceof Refusal ? error.reason : undefined;
      if (reason !== 'unknown-file' && reason !== 'empty-file') throw addFileName(error, name);
      ignoredFileNames.push(name);
    }
    assertWithinLimit('rows', countRows(files));
  }
  if (files.length === 0) throw new Refusal('unknown-file', 'No member has a known format.');
  return { files, ignoredFileNames };
}

async function readPickedFile({ name, readBytes }: PickedFile): Promise<History> {
  try {
    const bytes = await readBytes();
    if (isArchive(bytes)) return await readArchive(bytes);
    return { files: [await readTextFile(name, bytes)], ignoredFileNames: [] };
  } catch (error) {
    throw addFileName(error, name);
  }
}

function addFileName(error: unknown, fileName: string): Refusal {
  if (!(error instanceof Refusal)) {
    return new Refusal('bad-file', `${fileName} could not be opened. Try choosing it again.`);
  }
  const message =
    error.reason === 'unknown-file'
      ? `${fileName} is not a history, ratings or list export from Letterboxd, IMDb, Trakt or Houselights.`
      : `${fileName}: ${error.message}`;
  return new Refusal(error.reason, message);
}

export function countRows(files: readonly HistoryFile[]): number {
  return sumBy(files, ({ rows, skippedRows }) => rows.length + skippedRows.length);
}

function hasContent(file: HistoryFile): boolean {
  return countRows([file]) > 0 || Object.values(file.records ?? {}).flat().length > 0;
}

/** Detects each file's format from its content. Rejects with a Refusal that names the cause. */
export async function readHistory(pickedFiles: readonly PickedFile[]): Promise<History> {
  assertWithinLimit(
    'bytes',
    sumBy(pickedFiles, (file) => file.byteCount),
  );
  const files: HistoryFile[] = [];
  const ignoredFileNames: string[] = [];
  for (const pickedFile of pickedFiles) {
    const history = await readPickedFile(pickedFile);
    files.push(...history.files);
    ignoredFileNames.push(...history.ignoredFileNames);
    assertWithinLimit('rows', countRows(files));
  }
  if (!files.some(hasContent)) {
    throw new Refusal(
      'empty-file',
      `This ${files[0]?.source} export is empty: it lists no titles.`,
    );
  }
  return { files: files.filter(hasContent), ignoredFileNames };
}
