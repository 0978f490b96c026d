import { sentences, story, t, type Recipe, type Sketch } from '@/content/maths/kit';
import { inStages, tableOf } from './reckoning';

const [CAR_GRAMS, BUS_GRAMS] = [180, 40];

const EMISSIONS = tableOf(
  ['', t`小汽车 | Car`, t`公交 | Bus`, t`骑车 | Bike`],
  [t`克 | Grams`, CAR_GRAMS, BUS_GRAMS, 0],
);

const PER_KILOMETRE = t`表里是每人每千米大约排放的二氧化碳。
  | The table shows roughly the carbon dioxide per person for each kilometre.`;

export function byBus({ random, level }: Recipe): Sketch {
  const distance = random.int(3, level(9, 15, 25));
  const ask = t`${distance}千米的路，把小汽车换成公交，少排放多少克？
    | Over ${distance} km, how many grams does the bus save against the car?`;
  return {
    ...inStages(
      `${CAR_GRAMS} × ${distance} - ${BUS_GRAMS} × ${distance}`,
      t`先求每千米少排多少，再乘路程。 | Find the saving for a kilometre, then multiply by the distance.`,
      [
        {
          ask: t`每千米少排放多少克？ | How many grams are saved on each kilometre?`,
          sum: `${CAR_GRAMS} - ${BUS_GRAMS}`,
          counted: 'g',
          lights: ['column:1', 'column:2'],
          nudge: t`公交也有排放，只是少一些。 | The bus gives off some too, only less.`,
        },
        {
          ask,
          sum: `${CAR_GRAMS - BUS_GRAMS} × ${distance}`,
          counted: 'g',
          nudge: t`每一千米都省下这么多。 | Every kilometre saves that much.`,
        },
      ],
    ),
    prompt: sentences(PER_KILOMETRE, ask),
    figure: EMISSIONS,
  };
}

export const byBike = story('cycling-to-work', ({ random, level }) => {
  const [distance, days, ask] = [
    random.int(2, level(4, 6, 8)),
    random.int(2, 5),
    t`一共少排放多少克？ | How many grams does that save?`,
  ];
  return {
    ...inStages(
      `${CAR_GRAMS} × ${distance} × 2 × ${days}`,
      t`骑车没有排放，省下的就是开车的全部排放。 | Cycling gives off none, so all the car's emissions are saved.`,
      [
        {
          ask: t`这几天一共骑了多少千米？ | How many kilometres does he cycle in all?`,
          sum: `${distance} × 2 × ${days}`,
          counted: 'km',
          nudge: t`每天要走几趟？ | How many trips does he make each day?`,
        },
        {
          ask,
          sum: `${CAR_GRAMS} × ${distance * 2 * days}`,
          counted: 'g',
          lights: ['column:1'],
          nudge: t`这些路要是开车，会排放多少？ | What would driving that far give off?`,
        },
      ],
    ),
    prompt: sentences(
      PER_KILOMETRE,
      t`爸爸上班单程${distance}千米，有${days}天不开车，骑车往返。
        | Dad works ${distance} km away. On ${days} days he cycles there and back instead of driving.`,
      ask,
    ),
    figure: EMISSIONS,
  };
});
