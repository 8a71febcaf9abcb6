import { compile } from 'html-to-text';

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** Decodes entities and removes markup; line and paragraph breaks are kept. */
export function convertHtmlToText(html: string): string {
  return convertHtml(html).trim();
}
