import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Scales text as a phone's text size setting does. react-native-web fixes fontScale at 1. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderComponent = component.render;
    component.render = (props, ref) => renderComponent(scaleTextProps(props, fontScale), ref);
  }
}

function isTileDragged(): boolean {
  return document.querySelector('[data-testid="dragged-tile"]') !== null;
}

/** On a phone, an active drag cancels the scroll and the tap of its touch. A browser does not. */
export function makeDragExclusive(): void {
  let isDropClick = false;
  document.addEventListener('touchmove', (event) => isTileDragged() && event.preventDefault(), {
    passive: false,
  });
  document.addEventListener(
    'pointerup',
    () => {
      isDropClick = isTileDragged();
    },
    { capture: true },
  );
  document.addEventListener(
    'click',
    (event) => {
      if (isDropClick) event.stopPropagation();
      isDropClick = false;
    },
    { capture: true },
  );
}
