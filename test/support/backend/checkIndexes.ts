import { indexes as declaredIndexes } from '../../../firestore.indexes.json';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface IndexUsage {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

/**
 * The fields of queries that have only equality filters. Firestore serves those by merging
 * single-field indexes, but the report lists them and does not tell a filter from a sort order.
 */
const EQUALITY_ONLY_FIELDS: Record<string, RegExp> = {
  stockItems: /^searchTokens\./,
  users: /^(businessId|role)$/,
};

function isEqualityOnly({ collectionGroup, fields }: CompositeIndex): boolean {
  return fields.every(field => EQUALITY_ONLY_FIELDS[collectionGroup]?.test(field.fieldPath));
}

function getIndexKey({ collectionGroup, queryScope, fields }: CompositeIndex): string {
  const fieldKeys = fields.map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys].join();
}

/** Returns the indexes in the emulator's `usage` that `declared` lacks, in the form of firestore.indexes.json. */
export function findMissingIndexes(
  usage: IndexUsage,
  declared: CompositeIndex[],
): CompositeIndex[] {
  const declaredKeys = new Set(declared.map(getIndexKey));
  return (usage.reports ?? [])
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.replace(/.*\/collectionGroups\/([^/]+)\/.*/, '$1'),
      queryScope,
      // Firestore appends the document name to every index.
      fields: fields.filter(field => field.fieldPath !== '__name__'),
    }))
    .filter(index => !isEqualityOnly(index) && !declaredKeys.has(getIndexKey(index)));
}

/**
 * Rejects if a query that the emulator at `host` has served uses an undeclared composite index.
 * The emulator runs such a query, and Cloud Firestore refuses it.
 */
export async function checkIndexes(host: string, projectId: string): Promise<void> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${host}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`The emulator's index report failed with HTTP status ${response.status}`);
  }
  const missingIndexes = findMissingIndexes((await response.json()) as IndexUsage, declaredIndexes);
  if (missingIndexes.length > 0) {
    const lines = missingIndexes.map(index => JSON.stringify(index));
    throw new Error(`Add these indexes to firestore.indexes.json:\n${lines.join(',\n')}`);
  }
}
