import { Center, Image } from '@mantine/core';
import { useId, useState } from 'react';

import { WRAPPER_LABEL_COLORS } from '../../../src/colors.js';
import { getWrapperDesign } from '../../../src/components/wrapper/getWrapperDesign.js';

export function WrapperDrawing({ bar, design: { pattern, palette }, height, maxWidth }) {
  const patternId = useId();
  const text = bar.cocoaPercent === null ? [...bar.name][0] : Math.round(bar.cocoaPercent);
  return (
    <svg viewBox="0 0 100 170" height={height} style={{ maxWidth }} aria-hidden>
      <pattern
        id={patternId}
        width={pattern.width}
        height={pattern.height}
        patternUnits="userSpaceOnUse"
      >
        <path d={pattern.fill} fill={palette.accent} />
        <path
          d={pattern.stroke}
          fill="none"
          stroke={palette.accent}
          strokeWidth={pattern.strokeWidth}
        />
      </pattern>
      <rect width={100} height={170} rx={5} fill={palette.base} />
      <rect width={100} height={170} rx={5} fill={`url(#${patternId})`} />
      <rect x={14} y={49} width={72} height={72} rx={3} fill={WRAPPER_LABEL_COLORS.paper} />
      <text
        x={50}
        y={98}
        textAnchor="middle"
        fontFamily="Fraunces"
        fontSize={36}
        fill={palette.ink}
      >
        {text}
      </text>
    </svg>
  );
}

/**
 * The bar's photo on a tile; the app's drawn wrapper if it has none or the photo fails. With
 * `fitsPhoto`, the tile takes the height of the whole photo.
 */
export function WrapperImage({
  bar,
  width = 44,
  height = 52,
  fit = 'cover',
  radius = 8,
  fitsPhoto,
}) {
  const [failedUrl, setFailedUrl] = useState(null);
  const hasPhoto = bar.imageUrl && bar.imageUrl !== failedUrl;
  const design = getWrapperDesign(bar);
  const tileColor = `color-mix(in srgb, ${design.palette.base} 14%, var(--mantine-color-body))`;
  return (
    <Center
      w={width}
      h={hasPhoto && fitsPhoto ? 'auto' : height}
      flex="none"
      bg={tileColor}
      style={{ borderRadius: radius, overflow: 'hidden' }}
    >
      {hasPhoto ? (
        <Image
          src={bar.imageUrl}
          alt=""
          h="100%"
          mah="70vh"
          fit={fit}
          onError={() => setFailedUrl(bar.imageUrl)}
        />
      ) : (
        <WrapperDrawing bar={bar} design={design} height={height * 0.8} maxWidth="76%" />
      )}
    </Center>
  );
}
