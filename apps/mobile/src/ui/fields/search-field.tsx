import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../buttons/icon-button';
import { Column, Row } from '../layout/stack';
import { t } from '../strings';
import { Input, type InputProps } from './text-field';

interface SearchFieldProps extends Pick<InputProps, 'label' | 'value' | 'onChange'> {
  /** A button beside the box. */
  children?: ReactNode;
}

export function SearchField({ children, ...input }: SearchFieldProps): ReactNode {
  return (
    <Row gap={8}>
      <Column grow>
        <Input
          {...input}
          selectTextOnFocus={input.value !== ''}
          autoCorrect={false}
          enterKeyHint="search"
          icon={Search}
          placeholder={input.label}
        />
      </Column>
      {input.value !== '' && (
        <IconButton
          icon={X}
          size={48}
          label={t('clearSearch')}
          onPress={() => input.onChange('')}
        />
      )}
      {children}
    </Row>
  );
}
