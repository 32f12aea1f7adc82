const SOFT_HYPHEN = '\u00AD';

/** The linking s of a German compound: Wohnungs-bau, Sicherheits-kopie. */
const AFTER_LINK = /(ungs|heits|keits|schafts|tions(?!hip)|täts)(?=[a-zäöüß]{4})/g;

/** What ends the long words of an office and of the app's own screens: Klage-schrift, Versand-profil. */
const STEMS = `
  adresse aktivierung angelegenheit begründung bildschirm datei drückung eigentümer einstellung erklärung erwiderung
  geladen gemeinschaft genossenschaft gericht geschlagen gesellschaft gesetz hergestellt herstell modus profil
  programm schaft schalter schlüssel schreib schrieb schrift schutz sicherung speicher stellung tempo unterdrück
  verfahren versicherung vertrag verwaltung vorgabe weise werkzeug`;
const BEFORE_STEM = new RegExp(`(?=${STEMS.trim().split(/\s+/).join('|')})`, 'g');

/** Addresses, file names and keys get copied, and an unseen hyphen would spoil the copy. */
const ADDRESS = /[/@]|[.:]\w/;

const withJoints = (word: string): string =>
  word.replace(BEFORE_STEM, (_, at: number) => (at < 3 ? '' : SOFT_HYPHEN)).replace(AFTER_LINK, `$1${SOFT_HYPHEN}`);

/**
 * Marks where German compounds of at least `shortest` letters may break. iOS hyphenates nothing by itself, and would
 * cut them after any letter. Joints read better than syllables, and need no dictionary.
 */
export function hyphenate(text: string, shortest: number): string {
  if (text.length < shortest) return text;
  const mark = (word: string) => (word.length < shortest ? word : withJoints(word));
  return text.replace(/\S{10,}/g, (run) => (ADDRESS.test(run) ? run : run.replace(/[A-ZÄÖÜ]?[a-zäöüß]+/g, mark)));
}
