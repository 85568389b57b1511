import type { Some } from '@/utils/seededChoices';

export interface PosterPalette {
  ground: string;
  /** Close to the ground, for large quiet shapes. */
  shade: string;
  main: string;
  spark: string;
  /** The name's colour, with a contrast of 4.5 on the ground. */
  ink: string;
}

const CREAM = '#FBF1DC';
const SOOT = '#17120F';

const of = (
  ground: string,
  shade: string,
  main: string,
  spark: string,
  ink = CREAM,
): PosterPalette => ({
  ground,
  shade,
  main,
  spark,
  ink,
});

const SOBER: Some<PosterPalette> = [
  of('#16324A', '#23506E', '#E8A15A', '#FBF1DC'),
  of('#EADBC0', '#D6BF99', '#B5402A', '#1F3444', SOOT),
  of('#4A1C24', '#6E2C33', '#E58F65', '#F6D9A8'),
  of('#1E3B34', '#2F5A4C', '#D9B45B', '#F4E9CF'),
  of('#B9CBD0', '#98B2BA', '#23465C', '#D4502F', SOOT),
  of('#33284A', '#4E3D6B', '#E7967D', '#F7DE9C'),
];
const SUNNY: Some<PosterPalette> = [
  of('#F6C33B', '#EDA92A', '#D9392B', '#1D3A5F', SOOT),
  of('#F59B7E', '#EE7D62', '#FBF1DC', '#1F5C63', SOOT),
  of('#6CC5B8', '#4AAB9F', '#FBF1DC', '#D93F30', SOOT),
  of('#1F56B0', '#3A73CC', '#FFD04A', '#FF9C8A'),
];
const TENSE: Some<PosterPalette> = [
  of('#10222B', '#1C3C48', '#E8442E', '#F2E6CC'),
  of('#23252B', '#3A3D46', '#F2B631', '#F2E6CC'),
  of('#A81E1E', '#7E1416', '#17120F', '#FBF1DC'),
  of('#D9D4C7', '#BBB5A5', '#1B1D22', '#CF2B22', SOOT),
  of('#0F2A4A', '#1A426E', '#63B7C9', '#F6C85F'),
];
const GRIM: Some<PosterPalette> = [
  of('#220B0E', '#451116', '#D61F26', '#F0E2C8'),
  of('#121F19', '#213A2C', '#A9C93B', '#F0E2C8'),
  of('#1F1429', '#3A2149', '#F2701D', '#F0E2C8'),
];
const TENDER: Some<PosterPalette> = [
  of('#F4C4C0', '#EBA3A3', '#BE2A4D', '#FFF6EA', '#4A1226'),
  of('#7A1B45', '#9C2B58', '#FF9E8F', '#FFE3B8'),
  of('#CDBCE6', '#B39DD8', '#5B2E8C', '#FFF0C9', '#2A1445'),
];
const BOLD: Some<PosterPalette> = [
  of('#B93A12', '#D6571C', '#FFC247', '#1C1A24'),
  of('#14283C', '#20425E', '#FF6A2B', '#FFE0A3'),
  of('#0D5257', '#16737A', '#FFB238', '#FBF1DC'),
  of('#F08A24', '#DE6D17', '#26160F', '#FBF1DC', SOOT),
];
const COSMIC: Some<PosterPalette> = [
  of('#0C1445', '#1D2A78', '#35D0E0', '#FF6FA5'),
  of('#27104F', '#431F80', '#FF5C8A', '#FFD76A'),
  of('#06282E', '#0D4851', '#4FE3B0', '#F5F7DC'),
];
const ENCHANTED: Some<PosterPalette> = [
  of('#34195C', '#522B87', '#F4C152', '#8FE3D0'),
  of('#0F3D33', '#1B5E4B', '#F0C75E', '#F7A58B'),
  of('#1B2F6B', '#2E4A96', '#B9A2F2', '#FFE08A'),
];
const BRIGHT: Some<PosterPalette> = [
  of('#7CCDF0', '#55B5E3', '#FFF7E0', '#EE4B3B', '#0E2747'),
  of('#B5DB6B', '#93C44E', '#1D6B54', '#FFF7E0', '#12301F'),
  of('#1C3F94', '#2E58B8', '#FF8FA3', '#FFE27A'),
  of('#C7362F', '#E05545', '#FFD86B', '#FFF7E0'),
  of('#FFD86B', '#FFBE47', '#E8487F', '#2B55B8', '#33194D'),
];
const EARTHEN: Some<PosterPalette> = [
  of('#D9A95F', '#C48A41', '#7D2A18', '#FBF1DC', SOOT),
  of('#3B3F26', '#565B36', '#D9A441', '#EFE4C6'),
  of('#5A2E1A', '#7D4425', '#EBA654', '#F7E7C6'),
];
const FACTUAL: Some<PosterPalette> = [
  of('#F1EBDD', '#DDD3BC', '#E4572E', '#1C3F60', SOOT),
  of('#1D4E5F', '#2B6B7F', '#F1EBDD', '#F4B23E'),
  of('#E5D14F', '#CFB832', '#22252B', '#FBF6E6', SOOT),
];

const BY_GENRE: [RegExp, Some<PosterPalette>][] = [
  [/horror/i, GRIM],
  [/animation|family|children|comics/i, BRIGHT],
  [/science fiction|sci-fi/i, COSMIC],
  [/fantasy|young adult/i, ENCHANTED],
  [/western|\bwar\b|histor/i, EARTHEN],
  [/romance|music|poetry/i, TENDER],
  [/comedy|humou?r|reality/i, SUNNY],
  [/thriller|crime|mystery|noir/i, TENSE],
  [/action|adventure|sport|travel/i, BOLD],
  [/documentary|nonfiction|biograph|science|business|philosophy|psychology|self-help/i, FACTUAL],
];

export const ALL_PALETTES = [...SOBER, ...BY_GENRE.flatMap(([, palettes]) => palettes)];

/** The most telling genre decides, since half of all titles are also dramas. */
export function palettesFor(genres: readonly string[]): Some<PosterPalette> {
  const names = genres.join(', ');
  return BY_GENRE.find(([pattern]) => pattern.test(names))?.[1] ?? SOBER;
}
