import { expectNear } from '@tests/support/expectNear';
import { readTable } from '../../../reference/table';
import { HEAT_CAPACITIES } from './mixture';

const ROWS = readTable('heat_capacity');

test.each(Object.entries(HEAT_CAPACITIES))(
  'the heat capacity of %s is the least-squares fit to CoolProp’s',
  (id, cp) => {
    const points = ROWS.map((row) => {
      const kelvin = row.number('t_k');
      return { kelvin, real: row.number(id), fitted: cp[0] + kelvin * (cp[1] + kelvin * cp[2]) };
    });
    for (const { real, fitted } of points) expectNear(fitted, real, 0.016);
    // Such a fit leaves no mean error, so this finds a slip far smaller than the fit's own misses.
    const bias = points.reduce((sum, { real, fitted }) => sum + fitted - real, 0) / points.length;
    expect(Math.abs(bias)).toBeLessThan(0.002);
  },
);
