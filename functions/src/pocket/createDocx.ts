export interface DocxBlock {
  kind: 'heading' | 'paragraph' | 'bullet';
  text: string;
}

export interface DocxContent {
  title: string;
  blocks: DocxBlock[];
}

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u2028\u2029]/;

/** Control characters other than tab, unpaired surrogates and noncharacters: XML 1.0 forbids them. */
const NON_XML_CHARACTER_PATTERN = /(?!\t)[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/gu;

function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN).map(line => line.replace(NON_XML_CHARACTER_PATTERN, ''));
}

/** Returns a .docx file. A line break in a block's `text` stays a line break. */
export async function createDocx({ title, blocks }: DocxContent): Promise<Buffer> {
  // Imported on first use, because every function shares this bundle and few need the library.
  const { Document, HeadingLevel, Packer, Paragraph, TextRun } = await import('docx');
  const optionsByKind = {
    title: { heading: HeadingLevel.TITLE },
    heading: { heading: HeadingLevel.HEADING_1, spacing: { before: 240, after: 120 } },
    paragraph: {},
    bullet: { bullet: { level: 0 } },
  };
  const paragraphs = [{ kind: 'title' as const, text: title }, ...blocks].map(
    ({ kind, text }) =>
      new Paragraph({
        ...optionsByKind[kind],
        children: splitLines(text).map(
          (line, index) => new TextRun({ text: line, break: index === 0 ? undefined : 1 }),
        ),
      }),
  );
  return Packer.toBuffer(
    new Document({
      title: splitLines(title).join(' '),
      creator: 'Tillside',
      // size is in half-points and spacing in twentieths of a point.
      styles: {
        default: {
          document: { run: { font: 'Calibri', size: 22 }, paragraph: { spacing: { after: 120 } } },
        },
      },
      sections: [{ children: paragraphs }],
    }),
  );
}
