import { createElement } from 'react';
import type { Glyph } from './icon';

interface Drawing {
  node: [tag: string, attributes: object][];
}

/** Metro gives this to Lucide's icons in place of their own, which takes six components for one. */
export default function createLucideIcon({ node }: Drawing): Glyph {
  const lines = node.map(([tag, attributes]) => createElement(tag, attributes));
  return function LucideIcon({ color, size, strokeWidth }) {
    return (
      <svg
        viewBox="0 0 24 24"
        width={size}
        height={size}
        fill="none"
        color={color}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {lines}
      </svg>
    );
  };
}
