const YEARS = /\s*\((\d{4})([-–]\s*\d{0,4})?\)+$/;
const LAST_BRACKET = /^(.*\S)\s+\(([^()]+)\)$/;
const TRAILING_ARTICLE =
  /^(.+?), (The|An?|L[aeo]|L[aeo]s|L'|Il?|Gli|El|Un[ae]?|Der|Die|Das|Eine?|De[nt]?|Het|En|Os?|As)(: .+)?$/;

export interface MovieLensName {
  name: string;
  altNames: string[];
  year: number | null;
  /** It gave a span of years. */
  isSeries: boolean;
}

const frontArticle = (name: string): string =>
  name.replace(
    TRAILING_ARTICLE,
    (_, rest: string, article: string, subtitle: string = '') =>
      `${article}${article.endsWith("'") ? '' : ' '}${rest}${subtitle}`,
  );

/** Reads "Postman, The (Postino, Il) (1994)". */
export function readMovieLensName(text: string): MovieLensName {
  const years = YEARS.exec(text.trim());
  let name = text.trim().replace(YEARS, '');
  const altNames: string[] = [];
  for (let bracket; (bracket = LAST_BRACKET.exec(name)); name = bracket[1]!) {
    altNames.unshift(frontArticle(bracket[2]!.replace(/^(a\.k\.a\.?|aka) /i, '')));
  }
  return {
    name: frontArticle(name),
    altNames,
    year: years ? Number(years[1]) : null,
    isSeries: Boolean(years?.[2]),
  };
}
