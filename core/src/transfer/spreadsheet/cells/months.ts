import { foldText } from '../../../rules';

const MIN_ABBREVIATION_LENGTH = 3;

/** In English, German, French, Spanish, Italian, Portuguese, Dutch, Swedish and Polish. */
const MONTH_NAMES = [
  'january janvier enero gennaio janeiro januari jänner stycznia',
  'february février febrero febbraio fevereiro februari lutego',
  'march märz mrz mars marzo março maart mrt marca',
  'april avril abril aprile kwietnia',
  'may mai mayo maggio maio mei maja',
  'june juni juin junio giugno junho czerwca',
  'july juli juillet julio luglio julho lipca',
  'august août agosto augustus augusti sierpnia',
  'september septembre septiembre settembre setembro września',
  'october oktober octobre octubre ottobre outubro października',
  'november novembre noviembre novembro listopada',
  'december dezember décembre diciembre dicembre dezembro grudnia',
].map((names) => foldText(names).split(' '));

/** The month, from 1 to 12, that the folded `word` names or abbreviates. */
export function findMonth(word: string): number | undefined {
  if (word.length < MIN_ABBREVIATION_LENGTH) return undefined;
  const index = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word)));
  return index === -1 ? undefined : index + 1;
}
