import type { Generated } from 'kysely';

export interface SubjectsTables {
  subjects: {
    id: Generated<string>;
    code: string;
    codeKey: string;
    title: string;
    /** Null until someone has entered them. */
    credits: number | null;
    departmentId: string | null;
    search: string;
  };
  subjectPrerequisites: { subjectId: string; prerequisiteId: string };
  /** Two of one title that the office has said are not the same. */
  distinctSubjects: { subjectId: string; otherId: string };
  /** The code of a subject that was merged away, so that next term's import does not bring it back. */
  formerSubjectCodes: { codeKey: string; subjectId: string };
}
