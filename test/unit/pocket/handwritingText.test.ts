import fc from 'fast-check';
import {
  appendPageText,
  listRemainingWords,
  markUncertainWords,
} from '../../../src/view/screens/pocket/documents/handwritingText';

const blank = { title: '', text: '' };

it("makes the first page's heading the title", () => {
  expect(appendPageText(blank, 'Menu ideas\nLemon cake')).toEqual({
    title: 'Menu ideas',
    text: 'Lemon cake',
  });
});

it.each(['Ask Priya about\nthe costs', '- Milk\n- Eggs', 'Dear Sam,\nThank you', 'One line'])(
  'keeps the whole of %j in the text',
  pageText => {
    expect(appendPageText(blank, pageText)).toEqual({ title: 'Handwritten notes', text: pageText });
  },
);

it('appends a page after the existing text', () => {
  expect(appendPageText({ title: 'Menu', text: 'Cake\n' }, 'Drinks\nTea')).toEqual({
    title: 'Menu',
    text: 'Cake\n\nDrinks\nTea',
  });
});

it('marks whole words only', () => {
  expect(markUncertainWords('teapot tea\ncup', ['tea'])).toEqual([
    { text: 'teapot ', isUncertain: false },
    { text: 'tea', isUncertain: true },
    { text: '\ncup', isUncertain: false },
  ]);
});

it('stops listing a word once it is corrected', () => {
  expect(listRemainingWords('Iced matcha polenta', ['matoha', 'polenta'])).toEqual(['polenta']);
});

it('splits any text into segments that join to that text', () => {
  const word = fc.stringMatching(/^[ab]{1,2}$/);
  fc.assert(
    fc.property(fc.stringMatching(/^[ab \n]*$/), fc.array(word), (text, uncertainWords) => {
      expect(
        markUncertainWords(text, uncertainWords)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
