import { sumBy } from 'es-toolkit/math';
import { attempt } from 'es-toolkit/util';
import { strFromU8 } from 'fflate';
import { Refusal } from '@/domain/calls/Refusal';
import type { PickedFile } from '@/domain/services/FileTransfer';
import type { History, HistoryFile } from '../historyFile';
import { assertWithinLimit } from '../historyLimits';
import { extractArchive, isArchive, type RawFile, type RawFiles } from './extractArchive';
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

function addFileName(error: unknown, fileName: string): Refusal {
  return error instanceof Refusal
    ? new Refusal(error.reason, `${fileName}: ${error.message}`)
    : new Refusal('bad-file', `${fileName} could not be opened. Try choosing it again.`);
}

/** Replaces each ZIP with its members. */
async function loadRawFiles(pickedFiles: readonly PickedFile[]): Promise<RawFiles> {
  const byteCount = sumBy(pickedFiles, (file) => file.byteCount);
  assertWithinLimit('bytes', byteCount);
  const rawFiles: RawFile[] = [];
  const ignoredFileNames: string[] = [];
  for (const { name, readBytes } of pickedFiles) {
    try {
      const bytes = await readBytes();
      const archive = isArchive(bytes) ? extractArchive(bytes) : undefined;
      rawFiles.push(...(archive?.rawFiles ?? [{ name, bytes }]));
      ignoredFileNames.push(...(archive?.ignoredFileNames ?? []));
    } catch (error) {
      throw addFileName(error, name);
    }
    const unzippedByteCount = sumBy(rawFiles, (file) => file.bytes.length);
    assertWithinLimit('unzippedBytes', unzippedByteCount);
  }
  return { rawFiles, ignoredFileNames };
}

function findTraktListNames(rawFiles: readonly RawFile[]): TraktListNames {
  const { bytes } = rawFiles.find(({ name }) => isTraktListIndex(name)) ?? {};
  return readTraktListNames(bytes?.length ? parseJson(strFromU8(bytes)) : []);
}

/** An unrelated or empty file is an error only when no other file is usable, so it is not thrown. */
async function readRawFile(
  { name, bytes }: RawFile,
  listNames: TraktListNames,
): Promise<HistoryFile | 'unknown-file' | 'empty-file'> {
  try {
    const text = strFromU8(bytes);
    if (UTF16_START.test(text)) throw new Refusal('bad-file', ENCODING_MESSAGE);
    if (!JSON_START.test(text)) return await readCsvFile(name, text);
    const json = parseJson(text);
    if (isExportFile(json)) return readExportFile(name, json);
    return await readTraktFile(name, json, listNames);
  } catch (error) {
    const reason = error instanceof Refusal ? error.reason : undefined;
    if (reason === 'unknown-file' || reason === 'empty-file') return reason;
    throw addFileName(error, name);
  }
}

export function countRows(files: readonly HistoryFile[]): number {
  return sumBy(files, ({ rows, skippedRows }) => rows.length + skippedRows.length);
}

function hasContent(file: HistoryFile): boolean {
  return countRows([file]) > 0 || Object.values(file.records ?? {}).flat().length > 0;
}

/** Detects each file's format from its content. Rejects with a Refusal that names the cause. */
export async function readHistory(pickedFiles: readonly PickedFile[]): Promise<History> {
  const { rawFiles, ignoredFileNames } = await loadRawFiles(pickedFiles);
  const listNames = findTraktListNames(rawFiles);
  const files: HistoryFile[] = [];
  let hasEmptyFile = false;
  for (const rawFile of rawFiles) {
    const result = await readRawFile(rawFile, listNames);
    if (result === 'unknown-file') ignoredFileNames.push(rawFile.name);
    else if (result === 'empty-file' || !hasContent(result)) hasEmptyFile = true;
    else files.push(result);
    assertWithinLimit('rows', countRows(files));
  }
  if (files.length > 0) return { files, ignoredFileNames };

  const subject = pickedFiles.length === 1 ? pickedFiles[0]?.name : 'What you chose';
  if (hasEmptyFile) throw new Refusal('empty-file', `${subject} is empty: it lists no titles.`);
  throw new Refusal(
    'unknown-file',
    `${subject} is not a history, ratings or list export from Letterboxd, IMDb, Trakt or Houselights.`,
  );
}
