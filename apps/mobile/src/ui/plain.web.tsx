import { base, compiled } from './css.web';
import type { PlainTextProps, PlainViewProps } from './plain';

export function PlainView({ style, ...props }: PlainViewProps) {
  'use no memo';
  const [className, inline] = compiled([base.view$raw, style]);
  return <div {...props} className={className} style={inline} />;
}

export function PlainText(props: PlainTextProps & { 'aria-level'?: 1 | 2 | 3 }) {
  'use no memo';
  const { style, selectable, numberOfLines, maxFontSizeMultiplier: _, ...rest } = props;
  const level = props['aria-level'];
  const Tag = level ? (`h${level}` as const) : 'div';
  const [className, inline] = compiled([
    base.text$raw,
    numberOfLines && base.clamped,
    selectable && base.selectable,
    style,
  ]);
  const lines = numberOfLines ? { ...inline, WebkitLineClamp: numberOfLines } : inline;
  return <Tag {...rest} dir="auto" className={className} style={lines} />;
}
