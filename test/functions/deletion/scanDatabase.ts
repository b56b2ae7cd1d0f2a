import { readFileSync } from 'node:fs';
import { uniq } from 'es-toolkit';

/** Reads every document under `parent`, including those whose parent document is missing. */
export async function readAllDocuments(parent) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      if (snapshot.exists) documents.push(snapshot);
      documents.push(...(await readAllDocuments(reference)));
    }
  }
  return documents;
}

/** Returns the paths of the documents whose path or fields contain `text`. */
export async function findPathsContaining(db, text: string) {
  const documents = await readAllDocuments(db);
  return documents
    .filter((document) => JSON.stringify([document.ref.path, document.data()]).includes(text))
    .map((document) => document.ref.path);
}

/** Returns the collection ids that appear in the rules or in a path in the functions' source. */
export function findDeclaredCollectionIds() {
  const sources = import.meta.glob(['../../../functions/src/**/*.ts', '!**/*.test.ts'], {
    query: '?raw',
    import: 'default',
    eager: true,
  });
  const functionsSource = Object.values(sources).join('\n');
  const matches = [
    ...functionsSource.matchAll(/(?:db\.doc|\.collection|\.collectionGroup)\(['`]([^'`]+)/g),
    ...readFileSync('firestore.rules', 'utf8').matchAll(/match \/(?!databases)(\w+)/g),
  ];
  const collectionIds = matches.flatMap(([, path]) =>
    path.split('/').filter((segment, index) => index % 2 === 0 && /^\w+$/.test(segment)),
  );
  return uniq(collectionIds);
}
