function getRelativeLuminance(hexColor: string): number {
  const getChannel = (offset: number): number => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

/** The WCAG contrast ratio of two #RRGGBB colours. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** White or black; one of the two reaches 4.5:1 on every background. */
export function getReadableTextColor(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, '#FFFFFF') >= 4.5 ? '#FFFFFF' : '#000000';
}
