import type { ComponentType } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

type Shared = 'children' | 'style' | 'testID' | 'role' | 'aria-label' | 'aria-hidden';

export type BoxProps = Pick<ViewProps, Shared | 'accessible'>;
export type WordsProps = Pick<TextProps, Shared | 'allowFontScaling'>;

/** A View and a Text that take no ref, touch or layout event, which lets a browser draw them far more cheaply. */
export const Box: ComponentType<BoxProps> = View;
export const Words: ComponentType<WordsProps> = Text;
