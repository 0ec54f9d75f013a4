import { compact } from 'es-toolkit/array';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useCommand, type Services } from '../../../data';
import type { OnlineProduct } from '../../../ports/food-lookup';
import { Button, joinCaption, ListCard, ListRow, Notice, Row, Text } from '../../../ui';
import { formatKcal } from '../format-diet';
import { t } from '../strings';

interface ProductQuery {
  /** Takes precedence over `name`. */
  barcode: string | undefined;
  name: string;
}

async function findProducts(
  { onlineFoodLookup }: Services,
  { barcode, name }: ProductQuery,
): Promise<OnlineProduct[]> {
  return barcode
    ? compact([await onlineFoodLookup.byBarcode(barcode)])
    : onlineFoodLookup.search(name);
}

/** Nothing is sent until the button is pressed. */
export function OnlineLookup({
  onSelect,
  ...query
}: ProductQuery & { onSelect: (product: OnlineProduct) => void }): ReactNode {
  const [matches, setMatches] = useState<OnlineProduct[]>();

  function selectProduct(product: OnlineProduct): void {
    setMatches(undefined);
    onSelect(product);
  }

  const lookUp = useCommand(findProducts, {
    showsErrorInline: true,
    onSuccess: (products) =>
      query.barcode && products[0] ? selectProduct(products[0]) : setMatches(products),
  });

  return (
    <>
      <Row wrap gap={12}>
        <Button
          compact
          variant="tint"
          icon={Globe}
          label={t('lookUpOnline')}
          busy={lookUp.isPending}
          disabled={!query.barcode && query.name === ''}
          onPress={() => {
            setMatches(undefined);
            lookUp.run(query);
          }}
        />
        <Text variant="caption" color="muted" style={{ flexGrow: 1, flexBasis: 140 }}>
          {t(query.barcode ? 'sendsBarcode' : 'sendsName')}
        </Text>
      </Row>
      {lookUp.error && <Notice message={t('onlineFailed')} />}
      {matches?.length === 0 && <Notice message={t('onlineNotFound')} />}
      {matches && matches.length > 0 && (
        <ListCard>
          {matches.map((product, index) => (
            <ListRow
              key={index}
              title={product.name ?? ''}
              caption={
                product.kcalPer100g === undefined
                  ? undefined
                  : joinCaption(t('per100g'), formatKcal(product.kcalPer100g))
              }
              onPress={() => selectProduct(product)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
