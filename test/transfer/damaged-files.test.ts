import { ENTITY_KINDS } from '@bht/domain/entities';
import { validateRecord } from '@bht/domain/sync';
import { CSV_KINDS, FileRefusedError, readBackup } from '@bht/domain/transfer';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRecordRow } from '../../apps/mobile/src/data/database/record-table';
import { restoreBackup } from '../../apps/mobile/src/features/transfer/backup/restore-backup';
import { saveBackup } from '../../apps/mobile/src/features/transfer/backup/save-backup';
import { buildProfile } from '../support/entities';
import { importFile, listStoredRows, previewFile } from '../support/import-file';
import { IMPORT_SAMPLES } from '../support/import-samples';
import { createTestPhone } from '../support/test-phone';

const RUNS = { seed: 20_240_314, numRuns: Number(process.env.DAMAGE_RUNS ?? 200) };
const CHOICES = {
  answers: { unit: 'kg', dates: 'day-first', decimal: 'point' },
  moodMeanings: new Map([['wobbly', 'bad']]),
};

const splices = fc.array(
  fc.record({
    offset: fc.nat(),
    deleteCount: fc.constantFrom(0, 1, 1, 1, 3, 40, Infinity),
    inserted: fc.array(fc.oneof(fc.constantFrom(...Buffer.from('",;\n-.:09e')), fc.nat(255)), {
      maxLength: 2,
    }),
  }),
  { minLength: 1, maxLength: 3 },
);

function damageBytes(content, edits) {
  const bytes = [...Buffer.from(content)];
  for (const { offset, deleteCount, inserted } of edits)
    bytes.splice(offset % (bytes.length + 1), deleteCount, ...inserted);
  return Uint8Array.from(bytes);
}

function ignoreRefusal(error) {
  if (!(error instanceof FileRefusedError)) throw error;
}

async function createPhoneWithProfile() {
  const phone = await createTestPhone();
  await phone.store.write((writer) => writer.create('profile', buildProfile()));
  return phone;
}

test('a damaged table is refused, or imports exactly the valid records of its preview', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(IMPORT_SAMPLES)),
      splices,
      async (text, edits) => {
        const phone = await createPhoneWithProfile();
        const bytes = damageBytes(text, edits);
        const preview = await previewFile(phone, bytes, CHOICES).catch(ignoreRefusal);
        await importFile(phone, bytes, CHOICES).catch(ignoreRefusal);
        const rows = await listStoredRows(phone);
        expect(rows.filter(({ kind }) => CSV_KINDS.includes(kind))).toHaveLength(
          preview?.outcome?.newRecords.length ?? 0,
        );
        expect(rows.filter((row) => !validateRecord(parseRecordRow(row)).valid)).toEqual([]);
      },
    ),
    RUNS,
  ));

test('a damaged backup is refused, or restores every record unchanged', async () => {
  const listEntities = (phone) => Promise.all(ENTITY_KINDS.map((kind) => phone.store.list(kind)));
  const source = await createPhoneWithProfile();
  await importFile(source, IMPORT_SAMPLES.strong);
  await saveBackup(source, {});
  const expected = await listEntities(source);
  await fc.assert(
    fc.asyncProperty(splices, async (edits) => {
      const backup = await readBackup(damageBytes(source.sharing.files[0].bytes, edits)).catch(
        ignoreRefusal,
      );
      if (!backup) return;
      const target = await createTestPhone();
      await restoreBackup(target, { backup });
      expect(await listEntities(target)).toEqual(expected);
    }),
    RUNS,
  );
});
