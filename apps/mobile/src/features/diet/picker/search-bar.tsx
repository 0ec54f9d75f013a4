import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Column, IconButton, Input, Row } from '../../../ui';
import { t } from '../strings';

interface SearchBarProps {
  value: string;
  onChange: (text: string) => void;
  onScan: () => void;
}

export function SearchBar({ value, onChange, onScan }: SearchBarProps): ReactNode {
  return (
    <Row gap={8}>
      <Column grow>
        <Input
          selectTextOnFocus={value !== ''}
          autoCorrect={false}
          enterKeyHint="search"
          icon={Search}
          label={t('search')}
          placeholder={t('search')}
          value={value}
          onChange={onChange}
        />
      </Column>
      {value === '' ? (
        <IconButton
          icon={ScanBarcode}
          fill="strong"
          size={48}
          label={t('scanBarcode')}
          onPress={onScan}
        />
      ) : (
        <IconButton icon={X} size={48} label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}
