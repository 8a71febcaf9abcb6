/** Shortens VBB's name for display: "S+U Alexanderplatz Bhf (Berlin) [U2]" becomes "Alexanderplatz". */
export function cleanStopName(name: string): string {
  return name
    .replace(/ \((bei |b\.? ?)?Berlin\)| \[[^\]]*\]| Bhf\b\.?/g, '')
    .trim()
    .replace(/^(Berlin, )?(S\+U |S |U )?|,$/g, '')
    .replace(/^Berlin (?=Hauptbahnhof)/, '');
}
