import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

/** The limit is a CSS variable, so that nested text inherits it, as on a phone. */
function scaleProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaleLength = (length?: number): string | undefined =>
    length ? `calc(${length}px * min(${fontScale}, var(--max-scale, ${fontScale})))` : undefined;
  const scaledStyle: object = {
    '--max-scale': props.allowFontScaling === false ? '1' : props.maxFontSizeMultiplier?.toString(),
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Stands in for the phone's text size setting, which react-native-web does not have. */
export function applyFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props, fontScale), ref);
  }

  const setWindowFontScale = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
}
