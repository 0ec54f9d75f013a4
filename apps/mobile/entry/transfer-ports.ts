import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import { createFilePicker } from '../src/adapters/expo-file-picker';
import { captureView } from '../src/adapters/view-shot-capture';
import type { TransferPorts } from '../src/ports/transfer';

export function createTransferPorts(): TransferPorts {
  return { pickFile: createFilePicker(DocumentPicker, FileSystem), captureView };
}
