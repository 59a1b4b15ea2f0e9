/** What colleges call the student number, best first. */
export const STUDENT_NO_HEADINGS = [
  'student no',
  'student number',
  'student id',
  'roll no',
  'roll number',
  'registration no',
  'registration number',
  'reg no',
  'matriculation number',
  'matric no',
  'admission no',
  'admission number',
] as const;
