import type { Svg } from './svg';

export interface Clothes {
  top: string;
  trousers: string;
  shoes?: string;
}

const ROOMS = ['#d9d2c5', '#b9c4c9', '#cdbfb4', '#c3c9b6'];
const SKIN = '#c9926b';

const limb = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** A figure that the pose model takes for a person. Each `take` has its own room, place and light. */
export function selfie({ top, trousers, shoes = '#3a2a20' }: Clothes, take = 0): Svg {
  const elbow = 82 + (take % 3) * 9;
  const foot = 38 + (take % 2) * 14;
  const side = (sign: number) => `<g transform="scale(${sign} 1)">
    ${limb(`M28 365L${foot} 510L${foot + 2} 650`, trousers, 52)}
    ${limb(`M${foot} 684L${foot + 16} 694`, shoes, 32)}
    ${limb(`M${elbow + 6} 345L${elbow + 6} 385`, SKIN, 22)}
    ${limb(`M56 160L${elbow} 255L${elbow + 6} 340`, top, 33)}
    <ellipse cx="33" cy="78" rx="6" ry="10" fill="${SKIN}"/>
    <ellipse cx="13" cy="72" rx="6" ry="3.5" fill="#fff"/><circle cx="13" cy="72" r="3" fill="#221812"/>
    ${limb('M7 63L21 63', '#2b1c14', 2.5)}
  </g>`;
  const scale = 1 - (take % 3) * 0.07;
  const place = `translate(${300 + ((take * 37) % 90) - 45} ${760 - 720 * scale}) scale(${scale})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="${ROOMS[take % ROOMS.length]}"/>
    <rect y="640" width="600" height="160" fill="#9c8168"/>
    <g transform="${place}">
      <ellipse cy="62" rx="37" ry="42" fill="#2b1c14"/>
      ${limb('M0 100L0 145', '#b8825d', 30)}
      <ellipse cy="78" rx="31" ry="38" fill="${SKIN}"/>
      ${limb('M0 76L-3 90L3 90', '#a5704d', 2.5)}${limb('M-9 100Q0 105 9 100', '#93473c', 3.5)}
      ${side(1)}${side(-1)}
      <path d="M-20 134Q0 154 20 134L60 146L50 270L57 360H-57L-50 270L-60 146Z" fill="${top}"/>
    </g>
    <rect width="600" height="800" fill="#201000" opacity="${(take % 4) * 0.05}"/>
  </svg>`;
}
