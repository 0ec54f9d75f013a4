import { parseBarcode } from '@bht/domain/diet';
import { useState, type ReactNode } from 'react';
import { Button, Card, Column, ErrorText, Input, Row } from '../../../ui';
import { t } from '../strings';
import { CameraPane } from './camera-pane';

interface ScannerCardProps {
  /** Receives a valid code. */
  onBarcode: (barcode: string) => void;
  onClose: () => void;
}

export function ScannerCard({ onBarcode, onClose }: ScannerCardProps): ReactNode {
  const [typed, setTyped] = useState<{ text: string; error?: string }>({ text: '' });

  function submitTypedCode(): void {
    const barcode = parseBarcode(typed.text);
    if (barcode) onBarcode(barcode);
    else setTyped({ ...typed, error: t('barcodeError') });
  }

  return (
    <Card gap={12}>
      <CameraPane onBarcode={onBarcode} />
      <Row gap={8}>
        <Column grow>
          <Input
            inputMode="numeric"
            label={t('barcode')}
            placeholder={t('barcodePlaceholder')}
            invalid={typed.error !== undefined}
            value={typed.text}
            onChange={(text) => setTyped({ text })}
            onSubmitEditing={submitTypedCode}
          />
        </Column>
        <Button variant="tint" label={t('findBarcode')} onPress={submitTypedCode} />
      </Row>
      <ErrorText message={typed.error} />
      <Button compact variant="plain" label={t('closeScanner')} onPress={onClose} />
    </Card>
  );
}
