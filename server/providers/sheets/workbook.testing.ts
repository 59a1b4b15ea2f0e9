import { strToU8, zipSync } from 'fflate';
import { columnLetters } from '#models/sheets/columns';

type TestCell = string | number | { n: number; format: string } | { error: string };

const escape = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** An .xlsx file with these worksheets. Written as XML, since writing libraries cannot make error cells. */
export function workbook(worksheets: Record<string, TestCell[][]>, hidden: string[] = []): Uint8Array {
  const formats: string[] = [];
  const cellXml = (cell: TestCell, address: string) => {
    if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if ('error' in cell) return `<c r="${address}" t="e"><f>1/0</f><v>${cell.error}</v></c>`;
    return `<c r="${address}" s="${formats.push(cell.format)}"><v>${cell.n}</v></c>`;
  };
  const each = <Item>(items: Item[], xml: (item: Item, index: number) => string) => items.map(xml).join('');
  const rowXml = (cells: TestCell[], row: number) =>
    `<row r="${row + 1}">${each(cells, (cell, column) => cellXml(cell, columnLetters(column) + (row + 1)))}</row>`;
  const names = Object.keys(worksheets);
  const parts: Record<string, string> = {};
  Object.values(worksheets).forEach((rows, i) => {
    parts[`xl/worksheets/sheet${i}.xml`] = `<worksheet><sheetData>${each(rows, rowXml)}</sheetData></worksheet>`;
  });

  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheets = each(
    names,
    (name, i) => `<sheet name="${name}" r:id="r${i}"${hidden.includes(name) ? ' state="hidden"' : ''}/>`,
  );
  const links = each(
    names,
    (_, i) => `<Relationship Id="r${i}" Type="${type}/worksheet" Target="worksheets/sheet${i}.xml"/>`,
  );
  const codes = each(formats, (code, i) => `<numFmt numFmtId="${164 + i}" formatCode="${code}"/>`);
  const styles = each(formats, (_, i) => `<xf numFmtId="${164 + i}"/>`);
  parts['xl/workbook.xml'] = `<workbook xmlns:r="${type}"><sheets>${sheets}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${links}</Relationships>`;
  parts['xl/styles.xml'] =
    `<styleSheet><numFmts>${codes}</numFmts><cellXfs><xf numFmtId="0"/>${styles}</cellXfs></styleSheet>`;
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
