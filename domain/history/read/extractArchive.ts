import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';
import { Refusal } from '@/domain/calls/Refusal';
import { assertWithinLimit } from '../historyLimits';

export interface RawFile {
  name: string;
  bytes: Uint8Array;
}

export interface RawFiles {
  rawFiles: RawFile[];
  ignoredFileNames: string[];
}

const DATA_FILE = /\.(csv|json)$/i;
const MACOS_METADATA = /(^|\/)(__MACOSX\/|\._)/;
/** What the viewer deleted on Letterboxd, and likes, which do not say whether a film was seen. */
const IGNORED_DIRECTORY = /(^|[/\\])(deleted|orphaned|likes)[/\\]/i;
/** Excel, OpenDocument and Numbers workbooks are ZIP archives with these members. */
const WORKBOOK_MEMBER = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

/** The signatures of a ZIP's first member, and of an empty ZIP. */
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];

export function isArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURES.includes(strFromU8(bytes.subarray(0, 4)));
}

/** Sizes are checked from the archive's directory, before any member is inflated. */
function listMembers(bytes: Uint8Array): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(member) {
      members.push(member);
      return false;
    },
  });
  return members;
}

function extractDataFiles(bytes: Uint8Array): RawFiles {
  const includedNames = new Set<string>();
  const ignoredFileNames: string[] = [];
  let unzippedByteCount = 0;
  for (const { name, originalSize } of listMembers(bytes)) {
    if (WORKBOOK_MEMBER.test(name)) {
      throw new Refusal(
        'bad-file',
        'This is a spreadsheet workbook. Save it as “CSV UTF-8” first.',
      );
    }
    if (!DATA_FILE.test(name) || MACOS_METADATA.test(name)) continue;
    if (IGNORED_DIRECTORY.test(name)) {
      ignoredFileNames.push(name);
    } else {
      includedNames.add(name);
      unzippedByteCount += originalSize;
    }
  }
  assertWithinLimit('unzippedBytes', unzippedByteCount);
  const members = unzipSync(bytes, { filter: ({ name }) => includedNames.has(name) });
  const rawFiles = Object.entries(members).map(([name, content]) => ({ name, bytes: content }));
  return { rawFiles, ignoredFileNames };
}

export function extractArchive(bytes: Uint8Array): RawFiles {
  try {
    return extractDataFiles(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('bad-file', 'The ZIP is damaged or incomplete. Download it again.');
  }
}
