// A spreadsheet that splits on semicolons or tabs ignores the quotes around a note, so a cell can also start
// after one of those characters or after a line break. Papa Parse's `escapeFormulae` covers only the start.
const CELL_START = /(^|[;\t\r\n])/.source;
const BEFORE_FORMULA = /(?=['" ]*[=+\-@＝＋－＠])/.source;

const FORMULA = new RegExp(CELL_START + BEFORE_FORMULA, 'g');
const ESCAPED_FORMULA = new RegExp(`${CELL_START}'${BEFORE_FORMULA}`, 'g');

/** Inserts an apostrophe wherever a spreadsheet could read a formula. `unescapeFormulas` reverses it. */
export function escapeFormulas(text: string): string {
  return text.replace(FORMULA, "$1'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED_FORMULA, '$1');
}
