import { sumBy } from 'es-toolkit/math';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { EntityKind } from '../../entities';
import { forEachSliced } from '../../scheduling';
import type { Timestamp } from '../../time';
import { BACKUP_FORMAT, BACKUP_VERSION, MANIFEST_PATH, type BackupManifest } from './backup-format';

/** Builds a backup file by file, so that the caller can yield between files. */
export class BackupWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly checksums: BackupManifest['checksums'] = {};
  private pageCount = 0;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });

  private addFile(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    this.zip.add(entry);
    entry.push(bytes, true);
    this.checksums[entry.filename] = entry.crc >>> 0;
  }

  addRecords(kind: EntityKind, entities: object[]): void {
    this.pageCount += 1;
    const path = `records/${kind}/${this.pageCount}.json`;
    this.addFile(new ZipDeflate(path), strToU8(JSON.stringify(entities)));
  }

  addPhoto(mediaId: string, bytes: Uint8Array): void {
    this.addFile(new ZipPassThrough(`photos/${mediaId}.jpg`), bytes);
  }

  async finish(details: { createdAt: Timestamp; missingPhotoCount: number }): Promise<Uint8Array> {
    const manifest: BackupManifest = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      ...details,
      checksums: this.checksums,
    };
    this.addFile(new ZipDeflate(MANIFEST_PATH), strToU8(JSON.stringify(manifest, null, 2)));
    this.zip.end();

    const bytes = new Uint8Array(sumBy(this.chunks, ({ length }) => length));
    let offset = 0;
    await forEachSliced(this.chunks, (chunk) => {
      bytes.set(chunk, offset);
      offset += chunk.length;
    });
    return bytes;
  }
}
