import { findMissingIndexes } from '../../support/backend/checkIndexes';

const statusField = { fieldPath: 'status', order: 'ASCENDING' };
const fields = [statusField, { fieldPath: 'sentAt', order: 'DESCENDING' }];
const index = { collectionGroup: 'messages', queryScope: 'COLLECTION', fields };
const usage = {
  reports: [
    {
      index: {
        name: 'projects/demo/databases/(default)/collectionGroups/messages/indexes/_',
        queryScope: 'COLLECTION',
        fields: [...fields, { fieldPath: '__name__', order: 'DESCENDING' }],
      },
    },
  ],
};

it('accepts a declared index', () => {
  expect(findMissingIndexes(usage, [index])).toEqual([]);
});

it('returns an index that is declared only with another sort order', () => {
  const ascendingFields = [statusField, { fieldPath: 'sentAt', order: 'ASCENDING' }];

  expect(findMissingIndexes(usage, [{ ...index, fields: ascendingFields }])).toEqual([index]);
});
