import { AxeBuilder } from '@axe-core/playwright';
import { findLayoutFaults } from './layout-faults';

export async function auditScreen(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('body')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`),
    ...(await page.evaluate(findLayoutFaults)),
  ];
}
