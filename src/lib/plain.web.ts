/** React Native Web's own View and Text run about ten hooks each, for events that these never take. */
import { createElement, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BoxProps, WordsProps } from './plain';

/** On the web, StyleSheet is also the function that turns styles into CSS. */
const toCss = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline?: CSSProperties];

function element(reset: object, props: BoxProps | WordsProps): ReactElement {
  const [className, style] = toCss([reset, props.style]);
  return createElement(
    props.role === 'heading' ? 'h1' : 'div',
    {
      className,
      style,
      role: props.role,
      'aria-label': props['aria-label'],
      'aria-hidden': props['aria-hidden'],
      'data-testid': props.testID,
    },
    props.children,
  );
}

export const Box = (props: BoxProps): ReactElement => element(resets.box$raw, props);
export const Words = (props: WordsProps): ReactElement => element(resets.words$raw, props);

const BLANK: CSSProperties = { border: '0 solid', boxSizing: 'border-box', margin: 0, position: 'relative' };
const BOX: CSSProperties = {
  ...BLANK,
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
  alignContent: 'flex-start',
  minHeight: 0,
  minWidth: 0,
  zIndex: 0,
};
const WORDS: CSSProperties = {
  ...BLANK,
  display: 'inline',
  fontWeight: 'normal',
  textAlign: 'left',
  whiteSpace: 'pre-wrap',
  wordWrap: 'break-word',
};

/** A name that ends in $raw becomes one CSS class, which any other style overrides. */
const resets = StyleSheet.create({ box$raw: BOX as object, words$raw: WORDS as object });
