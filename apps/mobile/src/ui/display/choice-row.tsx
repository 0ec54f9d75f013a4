import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Touchable } from '../buttons/touchable';
import { ListCard } from '../layout/card';
import { Sheet } from '../layout/sheet';
import { Icon } from './icon';
import { ListRow } from './list-row';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: readonly { value: Value; label: string; caption?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A settings row that shows the current choice, and opens a sheet with the others. */
export function ChoiceRow<Value extends string | null>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        caption={selected?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListCard role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={option === selected}
                onPress={() => {
                  setIsOpen(false);
                  if (option !== selected) onChange(option.value);
                }}
              >
                <ListRow
                  title={option.label}
                  caption={option.caption}
                  value={option === selected && <Icon icon={Check} color="strong" />}
                />
              </Touchable>
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
