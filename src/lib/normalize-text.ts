/** Reduces "Neukölln", "Neukoelln" and "neukolln" to one key of lower-case words. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([aou])e+/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText ? normalizedText.split(' ') : [];
}
