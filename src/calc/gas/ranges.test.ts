import { readTable } from '../../../reference/table';
import { DESCRIBED } from '../../../scripts/accuracy/describedGases';
import { lineFriction } from '../methods/lineFriction';
import { describeGas, totalOf } from './description';
import { DESCRIBED_RANGES } from './ranges';

const mostOf = (ranges, key) => ranges.find((range) => range.key === key).max;

test.each(Object.entries(DESCRIBED))(
  'the tables of %s reach the limits on the hydrocarbon gravity and the total',
  (name, { tables }) => {
    const gases = Object.keys(tables)
      .flatMap((table) => readTable(table))
      .map(({ number }) =>
        describeGas({
          sg: number('sg'),
          n2: number('n2_pct'),
          co2: number('co2_pct'),
          h2s: number('h2s_pct'),
        }),
      );
    const heaviest = mostOf(name === 'pipeline' ? lineFriction.validity : DESCRIBED_RANGES, 'sg');
    expect(Math.max(...gases.map(({ hydrocarbonGravity }) => hydrocarbonGravity))).toBeGreaterThan(
      heaviest - 0.01,
    );
    expect(Math.max(...gases.map(totalOf))).toBeGreaterThan(mostOf(DESCRIBED_RANGES, 'together') - 1.5);
  },
);
