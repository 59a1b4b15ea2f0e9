import { expect, test } from 'vitest';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { resultsApi } from '#models/results/results.api';
import { useCampus } from '../../campus.testing';
import { pdfText } from '../../providers/pdf/read-pdf.testing';
import { publishedExam } from '../results/results.testing';

const campus = useCampus();

test.each(['Ġanna Ŵyn', 'طالب تجريبي', 'परीक्षा छात्र'])('a hall ticket and a transcript name %s', async (name) => {
  const student = await campus.person('student', { name });
  const course = await campus.course({ students: [student] });
  const { id } = await publishedExam(campus, [student], [{ courseId: course.id, marks: [72] }]);

  const replies = [
    await student.send(examFormsApi.ticketPdf, { id }),
    await student.send(resultsApi.transcriptPdf, {}),
  ];
  for (const { bytes } of replies) {
    const text = await pdfText(bytes);
    for (const part of [course.code, ...name.split(' ')]) expect(text).toContain(part);
  }
});
