import { createElement, type SVGAttributes } from 'react';

interface Drawing {
  node: [tag: string, attributes: SVGAttributes<SVGElement>][];
}

/** An icon whose shapes are made once and inherit their paint, as they cannot on the phone. */
export default function drawnIcon({ node }: Drawing) {
  const shapes = node.map(([tag, attributes]) => createElement(tag, attributes));
  return ({ size, color, ...rest }: SVGAttributes<SVGElement> & { size: number }) =>
    createElement(
      'svg',
      {
        viewBox: '0 0 24 24',
        width: size,
        height: size,
        stroke: color,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
        ...rest,
      },
      shapes,
    );
}
