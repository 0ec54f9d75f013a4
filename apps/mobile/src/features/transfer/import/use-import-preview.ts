import type { ImportSource } from '@bht/domain/transfer';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../../../data';
import { previewImport, type ImportChoices, type ImportPreview } from './preview-import';

/** While a changed answer is applied, the questions stay and the stale outcome is withheld. */
export function useImportPreview(
  source: ImportSource,
  choices: ImportChoices,
): { preview?: ImportPreview; isLoading: boolean } {
  const services = useServices();
  const sourceId = useId();
  const { answers, columnChoice, profileIds = [], moodMeanings = [] } = choices;
  const { data, isFetching } = useQuery({
    queryKey: [
      'importPreview',
      sourceId,
      answers,
      columnChoice,
      [...profileIds],
      [...moodMeanings],
    ],
    queryFn: () => previewImport(services, source, choices),
    placeholderData: keepPreviousData,
    // Comparing a large file's records would block the screen.
    structuralSharing: false,
    gcTime: 0,
    throwOnError: true,
  });
  return {
    preview: data && isFetching ? { ...data, outcome: undefined } : data,
    isLoading: isFetching,
  };
}
