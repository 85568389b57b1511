import type { Choices, Some } from '@/utils/seededChoices';
import type { PosterPalette } from './palettes';
import {
  arch,
  around,
  box,
  disc,
  figure,
  lens,
  polygon,
  repeat,
  ring,
  star,
  swell,
  type Point,
} from './shapes';

/** At most five paths, back to front, so that a grid of them stays cheap to draw. */
type Motif = (choices: Choices) => [colour: keyof PosterPalette, path: string][];

const SKY = box(0, 0, 200, 186);
const CENTRE: Point = [100, 98];

const stars = ({ between }: Choices): string =>
  repeat(12, index => disc(8 + index * 17, between(8, 110), between(1, 2)));

const sunset: Motif = ({ between }) => {
  const x = between(75, 125);
  return [
    ['shade', SKY],
    ['main', disc(x, 112, 66)],
    ['ground', box(0, 122, 200, 65)],
    ['spark', repeat(5, index => box(x - 58 + index * 11, 129 + index * 11, 116 - index * 22, 4))],
  ];
};

const peaks: Motif = ({ between }) => [
  ['shade', SKY],
  ['spark', disc(between(130, 160), between(38, 54), 22)],
  [
    'main',
    polygon([-20, 186], [between(55, 80), between(35, 60)], [122, 128], [150, 100], [225, 186]),
  ],
  [
    'ground',
    polygon(
      [0, 150],
      [38, 128],
      [92, 168],
      [between(140, 170), 136],
      [200, 160],
      [200, 187],
      [0, 187],
    ),
  ],
];

const sea: Motif = ({ between }) => [
  ['spark', disc(between(55, 145), 62, 34)],
  ['shade', swell(92, 22, 50, between(0, 50))],
  ['main', swell(124, 22, 50, between(50, 99))],
  ['ground', swell(160, 22, 50, between(0, 50))],
];

const dunes: Motif = ({ between }) => [
  ['shade', SKY],
  ['spark', disc(between(45, 85), 52, 26)],
  ['main', swell(118, 56, 170, between(150, 240))],
  ['ground', swell(176, 50, 240, 0)],
  ['ground', figure(between(110, 130), 153)],
];

const skyline: Motif = ({ between }) => [
  ['main', disc(between(70, 130), 84, 64)],
  ['shade', repeat(8, index => box(index * 25, 176, 25, -between(50, 115)))],
  ['ground', repeat(6, index => box(index * 34, 187, 34, -between(42, 80)))],
  ['spark', repeat(11, index => box(8 + index * 18, 150 + between(0, 2) * 10, 4, 6))],
];

const doorway: Motif = ({ between }) => {
  const x = between(88, 112);
  return [
    ['shade', arch(x, 16, 78)],
    ['main', arch(x, 42, 52)],
    ['spark', arch(x, 70, 26)],
    ['ground', figure(x, 186)],
  ];
};

const rays: Motif = ({ between }) => {
  const source: Point = [between(70, 130), between(80, 115)];
  const count = between(10, 16);
  const ray = (index: number): string =>
    polygon(source, around(source, 260, index / count), around(source, 260, (index + 0.5) / count));
  return [
    ['shade', repeat(count, ray)],
    ['main', disc(...source, 46)],
    ['spark', disc(...source, 20)],
  ];
};

const vortex: Motif = ({ between }) => {
  const drift = between(3, 8);
  return [
    ['shade', disc(100, 96, 88)],
    ['main', repeat(6, index => disc(100 + index * drift, 96 + index * 3, 76 - index * 11))],
    ['spark', disc(100 + 6 * drift, 114, 9)],
  ];
};

const eye: Motif = ({ between }) => {
  const x = between(88, 112);
  return [
    ['shade', star(CENTRE, 92, 60, 18)],
    ['spark', lens([14, 98], [186, 98], 104)],
    ['main', disc(x, 98, 36)],
    ['ground', disc(x, 98, 16)],
  ];
};

const crescent: Motif = choices => [
  ['shade', SKY],
  ['main', disc(96, 88, 58)],
  ['shade', disc(choices.between(116, 128), 74, 50)],
  ['spark', stars(choices)],
  ['ground', swell(174, 24, 110, choices.between(0, 100))],
];

const planet: Motif = choices => [
  ['spark', stars(choices)],
  ['shade', ring(100, 100, 84, 3) + ring(100, 100, 68, 3)],
  ['main', disc(100, 100, 48)],
  ['spark', lens([8, 132], [192, 68], 900)],
  ['main', disc(...around([100, 100], 82, choices.between(58, 80) / 100), 9)],
];

const stairs: Motif = ({ between }) => {
  const step = between(2, 4);
  return [
    ['shade', SKY],
    ['spark', disc(between(40, 60), 46, 24)],
    ['main', repeat(8, index => box(index * 25, 186, 25, -20 - index * 19))],
    ['ground', repeat(6, index => box(50 + index * 25, 187, 25, -12 - index * 19))],
    ['spark', figure(step * 25 + 12, 166 - step * 19)],
  ];
};

const spotlight: Motif = ({ between }) => {
  const x = between(85, 130);
  return [
    ['shade', polygon([190, 0], [200, 0], [120, 170], [0, 170], [0, 150])],
    ['main', polygon([20, 0], [38, 0], [x + 52, 166], [x - 52, 166])],
    ['spark', lens([x - 52, 166], [x + 52, 166], 130)],
    ['ground', figure(x, 168)],
  ];
};

const pair: Motif = ({ between }) => {
  const gap = between(24, 34);
  const reach = Math.sqrt(56 ** 2 - gap ** 2);
  return [
    ['shade', repeat(9, index => box(0, 14 + index * 20, 200, 6))],
    ['main', disc(100 - gap, 96, 56)],
    ['spark', disc(100 + gap, 96, 56)],
    ['ground', lens([100, 96 - reach], [100, 96 + reach], 56)],
  ];
};

const road: Motif = ({ between }) => {
  const x = between(80, 120);
  return [
    ['main', box(0, 0, 200, 104)],
    ['spark', disc(x, 98, 42)],
    ['shade', box(0, 104, 200, 82)],
    ['ground', polygon([x - 3, 104], [x + 3, 104], [x + 78, 187], [x - 78, 187])],
    [
      'spark',
      repeat(4, index =>
        box(x - 1 - index * 0.6, 110 + index * (11 + index * 2.4), 2 + index * 1.2, 5 + index * 3),
      ),
    ],
  ];
};

const bloom: Motif = ({ between }) => {
  const count = between(6, 10);
  const petals = (reach: number, shift: number): string =>
    repeat(count, index => lens(CENTRE, around(CENTRE, reach, (index + shift) / count), reach));
  return [
    ['shade', petals(88, 0.5)],
    ['main', petals(76, 0)],
    ['spark', disc(...CENTRE, 16)],
  ];
};

const pines: Motif = ({ between }) => {
  const trees = (count: number, low: number, high: number): string =>
    repeat(count, index => {
      const [left, width] = [(index * 200) / count, 200 / count];
      return polygon([left, 187], [left + width / 2, between(high, low)], [left + width, 187]);
    });
  return [
    ['shade', SKY],
    ['spark', disc(between(60, 140), 56, 32)],
    ['main', trees(5, 90, 44)],
    ['ground', trees(4, 140, 104)],
  ];
};

const tiles: Motif = ({ between }) => {
  const lit = between(0, 15);
  const place = (index: number): Point => [37 + (index % 4) * 42, 35 + Math.floor(index / 4) * 42];
  const half = (index: number): string => {
    const [x, y] = place(index);
    return index === lit ? '' : `M${x - 19} ${y}a19 19 0 0 ${between(0, 1)} 38 0Z`;
  };
  return [
    ['shade', repeat(16, index => disc(...place(index), 19))],
    ['main', repeat(16, half)],
    ['spark', disc(...place(lit), 19)],
  ];
};

const sails: Motif = ({ between }) => [
  ['shade', SKY],
  ['main', disc(between(80, 120), 84, between(54, 66))],
  ['spark', polygon([98, 30], [98, 138], [48, 138]) + polygon([104, 56], [144, 138], [104, 138])],
  ['ground', polygon([46, 144], [152, 144], [128, 172], [68, 172])],
  ['ground', swell(164, 10, 25, between(0, 25))],
];

const blinds: Motif = ({ between }) => {
  const tilt = between(14, 40);
  const slat = (index: number): string => {
    const y = index * 19 - 30;
    return polygon(
      [0, y + tilt],
      [200, y],
      [200, y + 3 + index * 0.8],
      [0, y + tilt + 3 + index * 0.8],
    );
  };
  return [
    ['shade', SKY],
    ['main', disc(92, 92, 68)],
    ['spark', disc(between(135, 150), between(110, 130), 28)],
    ['ground', repeat(13, slat)],
  ];
};

const keyhole: Motif = () => [
  ['shade', repeat(4, index => star(CENTRE, 150 - index * 20, 150 - index * 20, 2))],
  ['main', star(CENTRE, 72, 72, 2)],
  ['spark', disc(100, 82, 18)],
  ['spark', polygon([93, 90], [107, 90], [116, 132], [84, 132])],
];

const pulse: Motif = ({ between }) => {
  const bar = (index: number): string => {
    const reach = between(8, 30) + (5 - Math.abs(5 - index)) * 9;
    return box(16 + index * 16, 98 - reach, 8, reach * 2);
  };
  return [
    ['shade', disc(100, 98, 76)],
    ['spark', disc(between(125, 150), between(50, 66), 28)],
    ['main', repeat(11, bar)],
  ];
};

export const MOTIFS: Some<Motif> = [
  sunset,
  peaks,
  sea,
  dunes,
  skyline,
  doorway,
  rays,
  vortex,
  eye,
  crescent,
  planet,
  stairs,
  spotlight,
  pair,
  road,
  bloom,
  pines,
  tiles,
  sails,
  blinds,
  keyhole,
  pulse,
];
