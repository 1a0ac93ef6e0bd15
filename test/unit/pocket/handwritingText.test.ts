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
