/** `maxMarks` is stored in hundredths. */
export function withMaxMarks<Row extends { maxMarks: number }>(row: Row): Row {
  return { ...row, maxMarks: row.maxMarks / 100 };
}
