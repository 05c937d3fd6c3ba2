import { parseGuideBody } from './guideSections';

test('splits a body into its introduction and sections', () => {
  expect(parseGuideBody('Intro\r\n\r\n## Signs\r\n- Cough\r\nCall a vet')).toEqual({
    introduction: [{ text: 'Intro', isBullet: false }],
    sections: [
      {
        heading: 'Signs',
        blocks: [
          { text: 'Cough', isBullet: true },
          { text: 'Call a vet', isBullet: false },
        ],
      },
    ],
  });
});

test('keeps a body without headings as the introduction', () => {
  expect(parseGuideBody('Only text')).toEqual({
    introduction: [{ text: 'Only text', isBullet: false }],
    sections: [],
  });
});
