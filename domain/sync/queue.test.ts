import { buildCreateEdit, buildRenameEdit } from '@/test/editBuilders';
import { listFirstEntryWithDependants } from './queue';

const creation = { edit: buildCreateEdit('new') };
const dependant = { edit: buildRenameEdit('new', 'Income') };
const otherEntry = { edit: buildRenameEdit('other', 'Crypto') };

describe('listFirstEntryWithDependants', () => {
  it('includes the edits of a portfolio that the first entry creates', () => {
    expect(listFirstEntryWithDependants([creation, otherEntry, dependant])).toEqual([
      creation,
      dependant,
    ]);
  });

  it('returns any other first entry alone', () => {
    expect(listFirstEntryWithDependants([otherEntry, otherEntry])).toEqual([otherEntry]);
  });
});
