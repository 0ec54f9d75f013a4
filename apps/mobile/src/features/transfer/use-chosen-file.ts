import { useState } from 'react';
import { useCommand } from '../../data';
import { chooseFile, type ChosenFile } from './choose-file';

interface FileChooser {
  file: ChosenFile;
  isReading: boolean;
  openPicker: () => void;
  clearFile: () => void;
}

export function useChosenFile(options: { acceptsTables: boolean }): FileChooser {
  const [file, setFile] = useState<ChosenFile>({ status: 'none' });
  // The command returns nothing, so that the mutation cache does not retain the file.
  const choose = useCommand(async (services) => setFile(await chooseFile(services, options)));
  return {
    file,
    isReading: choose.isPending,
    openPicker: () => choose.run(),
    clearFile: () => setFile({ status: 'none' }),
  };
}
