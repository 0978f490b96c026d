import { describe, expect, it } from 'vitest';
import { checkWorking } from '@/shared/marking/check-working';
import { matchTrap } from '@/shared/marking/match-trap';
import { matchMiddleValue, middleValues } from '@/shared/marking/middle-values';
import { choice, number } from './verdicts';

describe('traps', () => {
  it.each([
    [number('85'), '75', '47+38=75'],
    [number('85'), '75', '七十五吧'],
    [number('5/6'), '2/5', '0.4'],
    [number('24', { unit: 'cm2' }), '24厘米', '24 cm'],
    [number('2/3', { form: 'simplest' }), '4/6', '六分之四'],
    [{ kind: 'remainder', quotient: 5, remainder: 2 }, '4……5', '四余五'],
    [{ kind: 'time', hour: 3, minute: 55, dial: 12 }, '4:55', '16:55'],
    [{ kind: 'ratio', terms: ['2', '3'] }, '2:5', '4比10'],
    [{ kind: 'order', values: ['1', '2', '3'] }, '3,2,1', '3>2>1'],
    [{ kind: 'expression', accepted: ['12÷3'] }, '12×3', '3乘12'],
    [{ kind: 'comparison', sign: '>' }, '<', '小于'],
    [choice(0, 'C', 'A', 'B'), 'B', 'B. A'],
  ])('finds, for %j, the trap %s in %s', (answer, trapped, given) => {
    expect(matchTrap(answer, [{ given: '999' }, { given: trapped }], given)).toEqual({ given: trapped });
  });

  it.each(['85', '76', '为什么不是75', '75，不对，85'])('finds none in %s', (given) => {
    expect(matchTrap(number('85'), [{ given: '75' }, { given: '85' }], given)).toBeNull();
  });
});

describe('middle values', () => {
  it('lists each once, from every route, without the answer', () => {
    expect(middleValues(['(5+3)×2', '5×2+3×2', '2×(3+5)'])).toEqual([
      { sum: '5 + 3', value: '8' },
      { sum: '5 × 2', value: '10' },
      { sum: '3 × 2', value: '6' },
    ]);
  });

  it.each([
    ['25×4=100', '100'],
    ['先算二十五乘四', '100'],
    ['175', '175'],
    ['700', undefined],
    ['25×7=100', undefined],
    ['why 100?', undefined],
  ])('hears in %s the value %s on the way through 25 × 7 × 4', (given, value) => {
    expect(matchMiddleValue(['25×7×4'], given)?.value).toBe(value);
  });
});

describe("a child's working", () => {
  it.each([
    '3×4=12',
    '七八五十六',
    '20 plus 30 is 50',
    '17÷3=5……2',
    '1米=100厘米',
    '1/2+1/4=2/4+1/4=3/4',
    '3 cm × 4 cm = 12 cm²',
    '1元-3角=7角',
    '2 + 3 × 4 is 14',
    '2 : 3 = 4 : 6',
  ])('%s is true', (text) => {
    expect(checkWorking(text)?.isTrue).toBe(true);
  });

  it.each(['3×4=13', '七八五十四', '17÷3=4……5', '1米=10厘米', '1米=1厘米', '0.1+0.2=0.30000000000000004'])(
    '%s is false',
    (text) => {
      expect(checkWorking(text)?.isTrue).toBe(false);
    },
  );

  it.each(['12', '3×4', 'x+3=5', '59×5≈300', 'half of 8 = 4', '3个4等于12', '□+2=5', '4 : 3 = 16 : x'])(
    '%s is no finished sum',
    (text) => {
      expect(checkWorking(text)).toBeNull();
    },
  );

  it('names the first false sum', () => {
    expect(checkWorking('20×3=60，四乘三等于七，60+7=67')).toEqual({ sum: '4 × 3 = 7', isTrue: false });
  });
});
